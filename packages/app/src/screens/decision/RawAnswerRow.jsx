import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { VerbatimText } from './VerbatimText';
import { ListRow, Sheet } from '../../components';

/** A row for a ListCard that opens the model's answer. */
export const RawAnswerRow = ({ decision }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('decision.answer.title');

  return (
    <>
      <ListRow icon="code" title={title} onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        title={title}
        subtitle={decision.servedModel ?? decision.model}
        onClose={() => setIsOpen(false)}
      >
        <VerbatimText text={decision.modelOutput} />
      </Sheet>
    </>
  );
};
