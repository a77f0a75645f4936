import { useTranslation } from 'react-i18next';

import { SECTIONS_BY_GROUP } from './templates';
import { Field, Icon, ListCard, ListRow, Sheet } from '../../../components';

export const SectionSheet = ({ onInsert, onClose }) => {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen
      title={t('templates.sectionsTitle')}
      subtitle={t('templates.sectionsSubtitle')}
      onClose={onClose}
    >
      {Object.entries(SECTIONS_BY_GROUP).map(([group, ids]) => (
        <Field key={group} label={t(`templates.groups.${group}`)}>
          <ListCard>
            {ids.map(id => (
              <ListRow
                key={id}
                title={t(`templates.sections.${id}.name`)}
                subtitle={t(`templates.sections.${id}.text`)}
                hasChevron={false}
                right={<Icon name="plus-circle" size={20} tone="primary" />}
                onPress={() => onInsert(t(`templates.sections.${id}.text`))}
              />
            ))}
          </ListCard>
        </Field>
      ))}
    </Sheet>
  );
};
