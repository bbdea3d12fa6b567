import BedDouble from 'lucide-react-native/icons/bed-double';
import Droplet from 'lucide-react-native/icons/droplet';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { HeroScreen } from '@/components/HeroScreen';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import type { ScreenProps } from '@/navigation/types';
import restImage from '@assets/illustrations/rest.webp';

import { usePlan } from './hooks/usePlan';
import { usePlanActions } from './hooks/usePlanActions';

const TIPS = [
  { name: 'walk', icon: Footprints, tone: 'steps' },
  { name: 'water', icon: Droplet, tone: 'water' },
  { name: 'sleep', icon: BedDouble, tone: 'fasting' },
] as const;

export function RestDayScreen({ navigation, route }: ScreenProps<'RestDay'>): ReactNode {
  const { t } = useTranslation();
  const { plan } = usePlan();
  const { finishRestDay } = usePlanActions();
  const day = plan?.days.find(({ id }) => id === route.params.planDayId);

  return (
    <HeroScreen
      image={restImage}
      leading="back"
      footer={
        day?.state === 'available' && (
          <Button
            label={t('plan.rest.finish')}
            onPress={() => void finishRestDay(day).then(navigation.goBack)}
          />
        )
      }
    >
      <View>
        {day && (
          <AppText variant="label" color="primary">
            {t('plan.eyebrow.plain', { day: day.dayIndex })}
          </AppText>
        )}
        <AppText variant="title" role="heading">
          {t('plan.rest.title')}
        </AppText>
      </View>
      <AppText>{t('plan.rest.message')}</AppText>
      {day?.state === 'done' && (
        <Notice variant="success" message={t('plan.finished.done', { day: day.dayIndex })} />
      )}
      {day?.state === 'available' && plan?.dayDoneToday && (
        <Notice message={t('plan.rest.keepForTomorrow')} />
      )}
      {day?.state === 'locked' && <Notice message={t('plan.notReached', { day: day.dayIndex - 1 })} />}
      <View>
        {TIPS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`plan.rest.${name}.title`)}
            subtitle={t(`plan.rest.${name}.description`)}
          />
        ))}
      </View>
    </HeroScreen>
  );
}
