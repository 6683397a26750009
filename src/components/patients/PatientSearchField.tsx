import { useI18n } from '@/context/I18nContext';
import { IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { InputBox } from '../ui/TextField';

type PatientSearchFieldProps = { query: string; onChange: (query: string) => void };

export function PatientSearchField({ query, onChange }: PatientSearchFieldProps) {
  const { search, searchPlaceholder, clearSearch } = useI18n().t.patients;
  return (
    <InputBox
      label={search}
      placeholder={searchPlaceholder}
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={<Icon name="search-outline" color="textSecondary" />}
      trailing={
        query !== '' && (
          <IconButton
            icon="close"
            variant="text"
            label={clearSearch}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
