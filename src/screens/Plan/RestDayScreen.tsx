import BedDouble from 'lucide-react-native/icons/bed-double';
import Droplet from 'lucide-react-native/icons/droplet';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { HeroScreen } from '@/components/HeroScreen';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import type { ScreenProps } from '@/navigation/types';
import restImage from '@assets/illustrations/rest.webp';

import { usePlan } from './hooks/usePlan';
import { usePlanActions } from './hooks/usePlanActions';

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
            onPress={() => void finishRestDay(day).then((isSaved) => isSaved && navigation.goBack())}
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
      <ListCard>
        <ListRow
          icon={Footprints}
          tone="steps"
          title={t('plan.rest.walk.title')}
          subtitle={t('plan.rest.walk.description')}
          chevron
          onPress={() => navigation.popTo('Main', { screen: 'Walk' })}
        />
        <ListRow
          icon={Droplet}
          tone="water"
          title={t('plan.rest.water.title')}
          subtitle={t('plan.rest.water.description')}
          chevron
          onPress={() => navigation.navigate('Water')}
        />
        <ListRow
          icon={BedDouble}
          tone="fasting"
          title={t('plan.rest.sleep.title')}
          subtitle={t('plan.rest.sleep.description')}
        />
      </ListCard>
    </HeroScreen>
  );
}
