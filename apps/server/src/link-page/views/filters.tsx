/** @jsxImportSource preact */
import check from '@lucide/icons/icons/check';
import chevronDown from '@lucide/icons/icons/chevron-down';
import searchX from '@lucide/icons/icons/search-x';
import { Icon } from '@site-inspection/design/html/icon';
import { formatCount } from '@site-inspection/domain/format-text';
import { NO_PHASE_LABEL } from '@site-inspection/domain/labels';
import type { JSX } from 'preact';
import { buildListUrl, type ListQuery, NULL_PHASE_VALUE } from '../list-query';
import { useVisit } from '../visit';
import { EmptyState } from './message';

interface ListLocation {
  path: string;
  /** Without `page`, so that changing a filter returns to the first page. */
  filters: ListQuery;
}

interface FilterMenuProps extends ListLocation {
  name: 'phase' | 'status' | 'risk';
  label: string;
  options: { value: string; label: string }[];
}

/** A menu of links, so that filtering needs no script. */
export function FilterMenu({ path, filters, name, label, options }: FilterMenuProps): JSX.Element {
  const selectedOption = options.find(({ value }) => value === filters[name]);
  return (
    <details class="filter" name="filter">
      <summary class={selectedOption ? 'chip chip-selected' : 'chip'}>
        {selectedOption && <span class="visually-hidden">{label}: </span>}
        <bdi>{selectedOption?.label ?? label}</bdi>
        <Icon icon={chevronDown} />
      </summary>
      <div class="card menu">
        {[{ value: undefined, label: `Any ${name}` }, ...options].map((option) => (
          <a
            href={buildListUrl(path, { ...filters, [name]: option.value })}
            aria-current={option.value === filters[name]}
          >
            <bdi>{option.label}</bdi>
            {option.value === filters[name] && <Icon icon={check} />}
          </a>
        ))}
      </div>
    </details>
  );
}

/** Offers "No phase" if one of `records` has none. Renders nothing if there is only one choice. */
export function PhaseMenu({
  records,
  ...location
}: ListLocation & { records: readonly { phase_id: string | null }[] }): JSX.Element | null {
  const { phasesById } = useVisit().snapshot;
  const options = [...phasesById.values()].map((phase) => ({ value: phase.id, label: phase.name }));
  if (records.some((record) => record.phase_id === null))
    options.push({ value: NULL_PHASE_VALUE, label: NO_PHASE_LABEL });
  return options.length > 1 ? <FilterMenu {...location} name="phase" label="Phase" options={options} /> : null;
}

/** States the result of the active filters, and offers to clear them. */
export function FilterResult({
  path,
  filters,
  matchCount,
  noun,
}: ListLocation & { matchCount: number; noun: string }): JSX.Element | null {
  if (Object.values(filters).every((value) => value === undefined)) return null;
  if (matchCount === 0) {
    return (
      <EmptyState icon={searchX} title={`No matching ${noun}s`}>
        <p class="secondary">Change the filters, or clear them to see every {noun}.</p>
        <a class="button button-secondary" href={buildListUrl(path)}>
          Clear filters
        </a>
      </EmptyState>
    );
  }
  return (
    <p class="filter-result secondary">
      {formatCount(matchCount, `matching ${noun}`)}
      <a class="text-link" href={buildListUrl(path)}>
        Clear filters
      </a>
    </p>
  );
}
