// @lucide/icons ships no type declarations for its single-icon modules.
declare module '@lucide/icons/icons/*' {
  const icon: import('@lucide/icons').LucideIconData;
  export default icon;
}
