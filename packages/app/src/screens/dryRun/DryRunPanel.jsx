import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { DryRunActions } from './DryRunActions';
import { DryRunContent } from './DryRunContent';
import { EMPTY_COMPARISON } from './comparison';
import { describeSnapshotTime } from './describeSnapshotTime';
import { useDryRun } from './useDryRun';
import { NEW_BOT_ID } from '../../api/drafts';
import { SectionHeader } from '../../components';

/** The dry run beside the editor, inside its FormProvider. Each new `request` object runs it. */
export const DryRunPanel = ({ botId = NEW_BOT_ID, request }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [comparison, setComparison] = useState(EMPTY_COMPARISON);
  const dryRun = useDryRun({ botId, request, comparison, setComparison });

  return (
    <View
      role="complementary"
      aria-label={t('dryRun.title')}
      className="flex-1 gap-3"
    >
      <SectionHeader
        title={t('dryRun.title')}
        hint={describeSnapshotTime(dryRun.snapshotDecision)}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-3"
      >
        <DryRunContent
          dryRun={dryRun}
          onOpenEditor={tab => navigation.setParams({ tab })}
        />
      </ScrollView>
      <View className="flex-row gap-2.5">
        <DryRunActions dryRun={dryRun} />
      </View>
    </View>
  );
};
