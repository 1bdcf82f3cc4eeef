import Button from '../../components/Button';
import DescriptionRow from '../../components/DescriptionRow';
import EmptyState from '../../components/EmptyState';
import FooterBar from '../../components/FooterBar';
import { getRowEdges } from '../../components/ListRow';
import Notice from '../../components/Notice';
import ScrollContent from '../../components/ScrollContent';
import { useLocale } from '../../hooks/useLocale';

const FORMATS = [
  { name: 'backup', icon: 'archive-outline' },
  { name: 'json', icon: 'document-text-outline' },
  { name: 'csv', icon: 'grid-outline' },
];

export default function ImportIntroduction({ error, isChoosing, onChooseFile }) {
  const { t, formatError } = useLocale();
  return (
    <>
      <ScrollContent>
        <EmptyState
          icon="download-outline"
          title={t('import.introTitle')}
          body={t('import.introBody')}
        />
        {FORMATS.map(({ name, icon }, index) => (
          <DescriptionRow
            key={name}
            icon={icon}
            title={t(`import.formats.${name}.title`)}
            description={t(`import.formats.${name}.body`)}
            {...getRowEdges(index, FORMATS.length)}
          />
        ))}
      </ScrollContent>
      <FooterBar>
        {error && <Notice text={formatError(error, 'failures.import_failed')} />}
        <Button
          icon="folder-open-outline"
          label={t('import.chooseFile')}
          isBusy={isChoosing}
          onPress={onChooseFile}
        />
      </FooterBar>
    </>
  );
}
