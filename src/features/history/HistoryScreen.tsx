import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import type { Member } from '@/domain/members/member';
import { type EpochDay, getFirstDayOfMonth } from '@/domain/time/localTime';
import { RestoreNotice } from '@/features/backup';
import { HiddenNumbersGuard } from '@/features/members';
import { MonthPickerDialog } from '@/features/monthPicker';
import { useSelectedMember } from '@/hooks/useMembers';
import { useNumberVisibility } from '@/hooks/useNumberVisibility';
import { useToday } from '@/hooks/useToday';
import type { TabScreenProps } from '@/routes';
import { SCREEN_MARGIN } from '@/theme/layout';

import { EmptyHistory } from './EmptyHistory';
import { HistoryHeader, SelectionHeader } from './HistoryHeader';
import { HistoryList } from './HistoryList';
import { useHistory } from './queries';
import { SelectionActions } from './SelectionActions';
import { useSelection } from './useSelection';

export function HistoryScreen(): ReactElement {
  const member = useSelectedMember();
  return <MemberHistory key={member.id} member={member} />;
}

function MemberHistory({ member }: { member: Member }): ReactElement {
  const navigation = useNavigation<TabScreenProps<'History'>['navigation']>();
  const today = useToday();
  const { query, jumpTo, loadNewerPages, loadOlderPages } = useHistory(member.id, today);
  const areNumbersHidden = useNumberVisibility().areNumbersHidden(member);
  const showsList = query.isSuccess && query.data.items.length > 0 && !areNumbersHidden;
  const selection = useSelection(showsList);
  const [pickerMonth, setPickerMonth] = useState<EpochDay | null>(null);

  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) jumpTo(today);
      }),
    [jumpTo, navigation, today],
  );

  if (!showsList) {
    return (
      <Screen header={<HistoryHeader />}>
        <QueryView query={query} skeletonHeights={[360, 240]}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyHistory member={member} />
            ) : (
              <HiddenNumbersGuard member={member} />
            )
          }
        </QueryView>
      </Screen>
    );
  }
  const { items, jump } = query.data;
  return (
    <Screen
      header={
        selection.isActive ? (
          <SelectionHeader selection={selection} />
        ) : (
          <HistoryHeader onSelect={selection.start} />
        )
      }
      footer={selection.isActive && <SelectionActions member={member} selection={selection} />}
      isScrollable={false}
    >
      <View style={styles.notice}>
        <RestoreNotice />
      </View>
      <HistoryList
        key={jump?.id}
        items={items}
        initialMonth={jump && jump.day < getFirstDayOfMonth(today) ? jump.day : undefined}
        member={member}
        selection={selection}
        onOpenMonthPicker={setPickerMonth}
        onStartReached={loadNewerPages}
        onEndReached={loadOlderPages}
      />
      {pickerMonth !== null && (
        <MonthPickerDialog
          memberId={member.id}
          selectedMonth={pickerMonth}
          onSelect={jumpTo}
          onClose={() => setPickerMonth(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: SCREEN_MARGIN } });
