import { expect, test } from 'vitest';
import { listTitleSuggestions } from './title-suggestions';

const RECENT_ISSUES = ['Leak', 'Dent', 'Stain', 'Gap', 'Chip', 'Scratch', 'Loose tile'].map((title) => ({ title }));

test('titles that differ only in case are suggested once', () => {
  expect(listTitleSuggestions([{ title: 'crack' }], '').slice(0, 2)).toEqual(['crack', 'Water damage']);
});

test('an older title that matches the typed text comes first', () => {
  expect(listTitleSuggestions(RECENT_ISSUES, 'TIL ').slice(0, 2)).toEqual(['Loose tile', 'Leak']);
});

test('a pressed suggestion keeps its index', () => {
  expect(listTitleSuggestions(RECENT_ISSUES, 'Stain')).toEqual(['Leak', 'Dent', 'Stain', 'Gap', 'Chip', 'Scratch']);
});
