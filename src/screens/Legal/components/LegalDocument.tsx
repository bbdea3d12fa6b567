import type { LucideIcon } from 'lucide-react-native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { spacing } from '@/constants/layout';
import { useContactSupport } from '@/hooks/useContactSupport';

interface LegalDocumentProps {
  name: 'terms' | 'privacy';
  icon: LucideIcon;
}

export function LegalDocument({ name, icon }: LegalDocumentProps): ReactNode {
  const { t } = useTranslation();
  const contactSupport = useContactSupport();
  const { title, summary, sections } = t(`legal.${name}`, { returnObjects: true });

  return (
    <Screen background="card" header={<ScreenHeader title={title} />}>
      <Notice icon={icon} message={summary} />
      {sections.map(({ heading, paragraphs }) => (
        <View key={heading} style={styles.section}>
          <AppText variant="section" role="heading">
            {heading}
          </AppText>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} selectable>
              {paragraph}
            </AppText>
          ))}
        </View>
      ))}
      <View style={styles.section}>
        <AppText variant="section" role="heading">
          {t('legal.contactTitle')}
        </AppText>
        <Button label={t('legal.contact')} icon={Mail} variant="tonal" onPress={contactSupport} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.md },
});
