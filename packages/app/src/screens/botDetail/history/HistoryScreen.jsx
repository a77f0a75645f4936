import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { useHistoryList } from './useHistoryList';
import { Screen } from '../../../components';

const SIDE_COLUMN_STYLE = { width: 300 };
const MAIN_COLUMN_STYLE = { marginRight: SIDE_COLUMN_STYLE.width + 16 };

/**
 * A Screen that is one virtualized list: `children` are its header, and a bot's history its rows.
 * The list's state is kept here, so that loading a page does not render `children` again.
 *
 * @param {object} props
 * @param {string} props.botId Pull to refresh refetches the queries of this bot.
 * @param {object} props.history The options of `useHistoryList`.
 * @param {import('react').ReactNode} [props.sideColumn] Stands beside the history.
 */
export const HistoryScreen = ({
  botId,
  history,
  sideColumn,
  children,
  ...screenProps
}) => {
  const queryClient = useQueryClient();
  const [sideColumnHeight, setSideColumnHeight] = useState(0);
  const columnStyle = sideColumn ? MAIN_COLUMN_STYLE : undefined;
  const { list, controls } = useHistoryList({
    ...history,
    columnStyle,
    minHeight: sideColumn ? sideColumnHeight : 0
  });

  return (
    <Screen
      {...screenProps}
      // The side column hangs from the header, beside the rows. It must receive presses there,
      // and Android must keep it when the header has scrolled out of view.
      list={{
        ...list,
        ListHeaderComponentStyle: { zIndex: 1 },
        ...(sideColumn && { removeClippedSubviews: false })
      }}
      onRefresh={() =>
        queryClient.refetchQueries({
          type: 'active',
          predicate: ({ meta }) => meta?.botId === botId
        })
      }
    >
      {children}
      <View>
        <View style={columnStyle}>{controls}</View>
        {sideColumn && (
          <View
            className="absolute right-0 top-0 gap-3"
            style={SIDE_COLUMN_STYLE}
            onLayout={event =>
              setSideColumnHeight(event.nativeEvent.layout.height)
            }
          >
            {sideColumn}
          </View>
        )}
      </View>
    </Screen>
  );
};
