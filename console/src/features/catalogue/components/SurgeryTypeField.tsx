import { surgeryTypeApi } from '@buriti/contracts/staff/catalogue';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useApiQuery } from '../../../api/useApiQuery';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { SearchCombobox } from '../../../components/form/SearchCombobox';
import { useField, type FieldProps } from '../../../components/form/useField';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';

/** Picks from the covered surgery list. The value is the type's code. */
export function SurgeryTypeField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { text: code, setValue, frameProps, controlProps } = useField(props);
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText);
  const matches = useApiQuery(surgeryTypeApi.listSurgeryTypes, { query: { q: debouncedText } });
  const selection = useApiQuery(surgeryTypeApi.listSurgeryTypes, { query: { q: code } });

  return (
    <FieldFrame {...frameProps}>
      <SearchCombobox
        {...controlProps}
        value={code || null}
        onChange={setValue}
        // An imported offer may have a code that is not on the list.
        selectedLabel={selection.data?.data.find((type) => type.code === code)?.name ?? code}
        options={
          matches.data?.data.map((type) => ({ id: type.code, name: type.name, detail: type.code })) ?? []
        }
        isSearching={matches.isPending || debouncedText !== searchText}
        hasFailed={matches.isError}
        onSearch={setSearchText}
      />
    </FieldFrame>
  );
}
