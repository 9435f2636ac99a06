import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  placeholder: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ placeholder, query, onChange }: SearchFieldProps) {
  return (
    <TextField
      label="Search"
      isLabelHidden
      icon={Search}
      placeholder={placeholder}
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        query !== '' && (
          <IconButton icon={X} label="Clear" color="textMuted" onPress={() => onChange('')} />
        )
      }
    />
  );
}
