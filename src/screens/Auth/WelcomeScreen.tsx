import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Heading } from '@/components/Heading';
import { HeroScreen } from '@/components/HeroScreen';
import { Logo } from '@/components/Logo';
import { Notice } from '@/components/Notice';
import { TextLink } from '@/components/TextLink';
import { spacing } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useSessionState } from '@/session/hooks';

import { SocialButtons } from './components/SocialButtons';
import { WelcomeHero } from './components/WelcomeHero';

/** The panel's height at the default text size. The picture takes the rest of the window. */
const PANEL_HEIGHT = 350;
const MIN_PICTURE_RATIO = 0.3;

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const session = useSessionState();
  const { height, fontScale } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const reason = session.status === 'signedOut' ? session.reason : undefined;

  const footer = (
    <>
      <Button
        label={t('auth.welcome.continueWithEmail')}
        icon={Mail}
        onPress={() => navigation.navigate('SignIn')}
      />
      <SocialButtons />
      <View style={styles.agreement}>
        <AppText variant="caption" align="center" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {t('auth.welcome.agreement')}
        </AppText>
        <View style={styles.links}>
          <TextLink label={t('legal.terms.title')} onPress={() => navigation.navigate('Terms')} />
          <TextLink label={t('legal.privacy.title')} onPress={() => navigation.navigate('Privacy')} />
        </View>
      </View>
    </>
  );

  return (
    <HeroScreen
      hero={<WelcomeHero />}
      heightRatio={Math.max(MIN_PICTURE_RATIO, 1 - (PANEL_HEIGHT * fontScale + bottom) / height)}
      footer={footer}
    >
      <Logo showName />
      {reason ? (
        <Notice variant={reason === 'deleted' ? 'success' : 'info'} message={t(`auth.welcome.${reason}`)} />
      ) : (
        <Heading title={t('auth.welcome.title')} subtitle={t('auth.welcome.subtitle')} />
      )}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  agreement: { marginTop: spacing.xs, marginBottom: -spacing.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginTop: -spacing.md },
});
