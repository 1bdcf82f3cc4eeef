import { getPrefecture } from '../domain/geography/prefectures';
import { useLocale } from '../hooks/useLocale';
import { layout } from '../styles/layout';
import AppText from './AppText';
import AreaProgress from './AreaProgress';
import ListRow from './ListRow';

/** `note` defaults to the prefecture's name in the other language. */
export default function PrefectureRow({ prefecture, note, children, ...rowProps }) {
  const { t, language, formatPrefecture } = useLocale();
  const name = formatPrefecture(prefecture.code);
  const { nameJa, nameEn } = getPrefecture(prefecture.code);
  return (
    <ListRow aria-label={t('progress.areaSummary', { name, ...prefecture })} {...rowProps}>
      <AreaProgress name={name} area={prefecture} style={layout.fill}>
        <AppText variant="secondary" color="textSecondary">
          {note ?? (language === 'ja' ? nameEn : nameJa)}
        </AppText>
      </AreaProgress>
      {children}
    </ListRow>
  );
}
