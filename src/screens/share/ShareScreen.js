import { useRef } from 'react';
import { View } from 'react-native';
import { sharePicture } from '../../actions/sharePicture';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FooterBar from '../../components/FooterBar';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollContent from '../../components/ScrollContent';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useLocale } from '../../hooks/useLocale';
import ThemeProvider from '../../providers/ThemeProvider';
import { layout } from '../../styles/layout';
import ProgressPicture from './ProgressPicture';

export default function ShareScreen() {
  const { t } = useLocale();
  const pictureRef = useRef(null);
  const [handleShare, isSharing] = useBusyAction('share_failed', (context) =>
    sharePicture(context, pictureRef)
  );

  return (
    <Screen>
      <ScreenHeader title={t('share.title')} />
      <ScrollContent contentStyle={[layout.centeredContent, layout.stack]}>
        <Card isPadded={false}>
          {/* Android can capture only a view that is not collapsed into its parent. */}
          <View ref={pictureRef} collapsable={false} testID="share-picture">
            <ThemeProvider scheme="light">
              <ProgressPicture />
            </ThemeProvider>
          </View>
        </Card>
        <AppText variant="secondary" color="textSecondary" style={layout.centeredText}>
          {t('share.privacy')}
        </AppText>
      </ScrollContent>
      <FooterBar>
        <Button
          icon="share-outline"
          label={t('share.action')}
          isBusy={isSharing}
          onPress={handleShare}
        />
      </FooterBar>
    </Screen>
  );
}
