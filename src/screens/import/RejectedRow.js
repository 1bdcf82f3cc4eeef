import { View } from 'react-native';
import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import Tag from '../../components/Tag';
import { MAX_COMMENT_LENGTH } from '../../constants/limits';
import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';

export default function RejectedRow({ row: { rowNumber, code, value }, ...edges }) {
  const { t } = useLocale();
  return (
    <ListRow accessible {...edges}>
      <View style={layout.fill}>
        <AppText variant="secondaryStrong">
          {t(`import.reasons.${code}`, { maxLength: MAX_COMMENT_LENGTH })}
        </AppText>
        {Boolean(value) && (
          <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
            {String(value)}
          </AppText>
        )}
      </View>
      <Tag tone="negative" label={t('import.rowNumber', { rowNumber })} />
    </ListRow>
  );
}
