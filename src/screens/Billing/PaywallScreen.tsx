import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Celebration } from '@/components/Celebration';
import { HeroScreen } from '@/components/HeroScreen';
import { spacing } from '@/constants/layout';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import type { ScreenProps } from '@/navigation/types';
import celebrateImage from '@assets/illustrations/celebrate.webp';
import premiumImage from '@assets/illustrations/premium.webp';

import { PaywallFooter } from './components/PaywallFooter';
import { PremiumBenefits } from './components/PremiumBenefits';
import { useCheckout } from './hooks/useCheckout';

const SHORT_WINDOW_HEIGHT = 780;

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const { premiumActive } = useEntitlement();
  const checkout = useCheckout();
  const { height } = useWindowDimensions();
  const isShortWindow = height < SHORT_WINDOW_HEIGHT;
  // With large text a fixed footer would fill the screen, so the actions scroll with the content.
  const isTextLarge = useIsTextLarge();
  const actions = premiumActive ? (
    <Button label={t('common.continue')} onPress={navigation.goBack} />
  ) : (
    <PaywallFooter checkout={checkout} />
  );

  return (
    <View style={styles.screen}>
      <HeroScreen
        image={premiumActive ? celebrateImage : premiumImage}
        heightRatio={isShortWindow && !premiumActive ? 0.36 : 0.44}
        leading="close"
        footer={isTextLarge ? undefined : actions}
      >
        <View style={[styles.heading, !isShortWindow && styles.spaciousHeading]}>
          <AppText variant="label" color="primary">
            {t('billing.premiumName')}
          </AppText>
          <AppText variant={isShortWindow ? 'title' : 'hero'} role="heading">
            {t(premiumActive ? 'billing.paywall.activeTitle' : 'billing.paywall.title')}
          </AppText>
        </View>
        <PremiumBenefits />
        {isTextLarge && actions}
      </HeroScreen>
      {premiumActive && checkout.status === 'granted' && <Celebration />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  heading: { gap: spacing.xs },
  spaciousHeading: { marginBottom: spacing.sm },
});
