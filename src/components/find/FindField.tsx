import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../Button';
import { SearchField } from '../TextField';

interface FindFieldProps {
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
  onChangeFocus: (isFocused: boolean) => void;
}

/** The search field under a tab's header, with the button that opens the shop check. */
export function FindField({ label, query, onChangeQuery, onChangeFocus }: FindFieldProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }}>
      <SearchField
        label={label}
        value={query}
        onChangeText={onChangeQuery}
        onFocus={() => onChangeFocus(true)}
        onBlur={() => onChangeFocus(false)}
        trailing={
          <IconButton
            isPlain
            icon="barcode"
            accessibilityLabel={t('collection.find.shopCheck')}
            onPress={() => navigation.navigate('OwnershipLookup')}
          />
        }
      />
    </View>
  );
}
