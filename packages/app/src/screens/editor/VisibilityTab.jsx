import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Card,
  Field,
  Icon,
  ListCard,
  RadioRow,
  Text
} from '../../components';

const ICONS_BY_ITEM = {
  shown: { prompt: 'file-text', decisions: 'list', results: 'trending-up' },
  hidden: { keys: 'key', identity: 'user', dryRuns: 'zap' }
};

const DisclosureList = ({ group }) => {
  const { t } = useTranslation();
  return (
    <Field label={t(`editor.visibility.${group}.title`)} className="mt-1">
      <Card className="gap-3">
        {Object.entries(ICONS_BY_ITEM[group]).map(([item, icon]) => (
          <View key={item} className="flex-row gap-2.5">
            <Icon name={icon} tone="secondary" />
            <Text variant="small" className="flex-1">
              {t(`editor.visibility.${group}.${item}`)}
            </Text>
          </View>
        ))}
      </Card>
    </Field>
  );
};

export const VisibilityTab = () => {
  const { t } = useTranslation();
  const { field } = useController({ name: 'isPublic' });

  return (
    <>
      <Field label={t('editor.visibility.title')}>
        <ListCard role="radiogroup" aria-label={t('editor.visibility.title')}>
          {['private', 'public'].map(choice => (
            <RadioRow
              key={choice}
              title={t(`editor.values.${choice}`)}
              subtitle={t(`editor.visibility.${choice}`)}
              isSelected={field.value === (choice === 'public')}
              onPress={() => field.onChange(choice === 'public')}
            />
          ))}
        </ListCard>
      </Field>
      <DisclosureList group="shown" />
      <Banner
        tone={field.value ? 'warning' : 'secondary'}
        message={t('editor.visibility.chainNotice')}
      />
      <DisclosureList group="hidden" />
    </>
  );
};
