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
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useSessionState } from '@/session/hooks';
import welcomeImage from '@assets/illustrations/welcome.webp';

import { SocialButtons } from './components/SocialButtons';

/** The panel's height at the default text size. The picture takes the rest of the window. */
const PANEL_HEIGHT = 332;
const MIN_PICTURE_RATIO = 0.3;

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const session = useSessionState();
  const { height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const reason = session.status === 'signedOut' ? session.reason : undefined;

  return (
    <HeroScreen
      image={welcomeImage}
      heightRatio={Math.max(MIN_PICTURE_RATIO, 1 - (PANEL_HEIGHT + bottom) / height)}
    >
      <Logo showName />
      {reason ? (
        <Notice variant={reason === 'deleted' ? 'success' : 'info'} message={t(`auth.welcome.${reason}`)} />
      ) : (
        <Heading title={t('auth.welcome.title')} subtitle={t('auth.welcome.subtitle')} />
      )}
      <Button
        label={t('auth.welcome.continueWithEmail')}
        icon={Mail}
        onPress={() => navigation.navigate('SignIn')}
      />
      <SocialButtons />
      <View style={styles.agreement}>
        <AppText variant="caption" align="center">
          {t('auth.welcome.agreement')}
        </AppText>
        <View style={styles.links}>
          <TextLink label={t('legal.terms.title')} onPress={() => navigation.navigate('Terms')} />
          <TextLink label={t('legal.privacy.title')} onPress={() => navigation.navigate('Privacy')} />
        </View>
      </View>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  agreement: { marginBottom: -spacing.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginTop: -spacing.md },
});
