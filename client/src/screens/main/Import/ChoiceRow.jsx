import {useState} from 'react';
import {ActionSheet, ListRow} from '../../../components';

/** A row that opens a sheet of `options`: `{value, label, description}`. */
export function ChoiceRow({
  options,
  selectedValue,
  onChange,
  title,
  sheetTitle = title,
  sheetSubtitle,
  ...rowProps
}) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        title={title}
        value={options.find(({value}) => value === selectedValue)?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
        {...rowProps}
      />
      <ActionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={sheetTitle}
        subtitle={sheetSubtitle}
        actions={options.map(({value, label, description}) => ({
          label,
          description,
          isSelected: value === selectedValue,
          onPress: () => value !== selectedValue && onChange(value),
        }))}
      />
    </>
  );
}
