import { FlashList } from '@shopify/flash-list';
import { SCREEN_MARGIN } from '@site-inspection/design/tokens';
import { toggleValue } from '@site-inspection/domain/collections';
import { createTextMatcher } from '@site-inspection/domain/text-search';
import Check from 'lucide-react-native/icons/check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './button';
import { RowGroup } from './card';
import { Icon, type IconComponent } from './icon';
import { ListRow } from './list-row';
import { SearchField } from './search-bar';
import { Sheet } from './sheet';
import { Text } from './text';

/** A longer list is searchable and virtualized. */
const MAX_PLAIN_OPTION_COUNT = 10;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconComponent;
  leading?: ReactNode;
}

interface OptionListProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  onClose: () => void;
  footer?: ReactNode;
}

/** Picks one value and closes. */
export function OptionSheet<Value extends string | number | null>({
  value,
  onSelect,
  ...listProps
}: OptionListProps<Value> & { value?: Value; onSelect: (value: Value) => void }): ReactNode {
  function renderOption({ value: optionValue, ...content }: Option<Value>): ReactElement {
    const isSelected = optionValue === value;
    function selectOption(): void {
      listProps.onClose();
      onSelect(optionValue);
    }
    return (
      <ListRow
        key={String(optionValue)}
        {...content}
        role="radio"
        aria-checked={isSelected}
        trailing={isSelected ? <Icon icon={Check} color="accent" /> : null}
        onPress={selectOption}
      />
    );
  }
  return <OptionList {...listProps} renderOption={renderOption} />;
}

/** Picks any number of values. Each press applies at once. */
export function MultiOptionSheet<Value extends string | number | null>({
  values,
  onChange,
  ...listProps
}: OptionListProps<Value> & { values: readonly Value[]; onChange: (values: Value[]) => void }): ReactNode {
  function renderOption({ value, ...content }: Option<Value>): ReactElement {
    const isSelected = values.includes(value);
    const mark = (
      <Icon icon={isSelected ? SquareCheck : Square} size={22} color={isSelected ? 'accent' : 'fieldBorder'} />
    );
    return (
      <ListRow
        key={String(value)}
        {...content}
        role="checkbox"
        aria-checked={isSelected}
        trailing={mark}
        onPress={() => onChange(toggleValue(values, value))}
      />
    );
  }
  const buttons = (
    <View style={styles.buttons}>
      <Button
        label="Clear"
        variant="secondary"
        isDisabled={values.length === 0}
        onPress={() => onChange([])}
        style={styles.button}
      />
      <Button label="Done" onPress={listProps.onClose} style={styles.button} />
    </View>
  );
  return <OptionList {...listProps} footer={buttons} renderOption={renderOption} />;
}

function OptionList<Value>({
  options,
  renderOption,
  ...sheetProps
}: OptionListProps<Value> & { renderOption: (option: Option<Value>) => ReactElement }): ReactNode {
  const [query, setQuery] = useState('');
  if (options.length <= MAX_PLAIN_OPTION_COUNT) {
    return (
      <Sheet {...sheetProps}>
        <RowGroup>{options.map(renderOption)}</RowGroup>
      </Sheet>
    );
  }
  const isMatch = createTextMatcher(query);
  return (
    <Sheet {...sheetProps} hasList>
      <View style={styles.search}>
        <SearchField placeholder="Search" onChangeText={setQuery} />
      </View>
      <FlashList
        data={options.filter((option) => isMatch(`${option.label} ${option.description ?? ''}`))}
        renderItem={({ item }) => renderOption(item)}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <Text color="textSecondary" style={styles.search}>
            Nothing matches “{query}”.
          </Text>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
  search: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
