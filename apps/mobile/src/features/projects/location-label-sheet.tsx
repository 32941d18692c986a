import { MAX_TITLE_LENGTH } from '@site-inspection/domain/limits';
import { locationLabelSchema } from '@site-inspection/domain/records/location-label';
import { type ReactNode, useMemo } from 'react';
import { TextSheet } from '../../ui/text-sheet';
import { useProjectContent } from './use-project-content';

const MAX_SUGGESTION_COUNT = 8;

interface LocationLabelSheetProps {
  value: string | null;
  onSubmit: (label: string | null) => unknown;
  onClose: () => void;
}

/** Edits a location label, and offers the project's recent ones. */
export function LocationLabelSheet({ value, ...props }: LocationLabelSheetProps): ReactNode {
  const content = useProjectContent();
  const suggestions = useMemo(() => {
    const records = [...(content?.photos ?? []), ...(content?.issues ?? [])].sort(
      (a, b) => b.created_at - a.created_at,
    );
    return [...new Set(records.flatMap((record) => record.location_label ?? []))].slice(0, MAX_SUGGESTION_COUNT);
  }, [content]);
  return (
    <TextSheet
      {...props}
      title="Where on the site?"
      label="Location"
      placeholder="Level 2, kitchen"
      selectTextOnFocus
      maxLength={MAX_TITLE_LENGTH}
      initialValue={value ?? ''}
      schema={locationLabelSchema}
      suggestions={suggestions}
    />
  );
}
