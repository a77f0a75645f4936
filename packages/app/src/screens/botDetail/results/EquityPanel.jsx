import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MarkerLegend } from './MarkerLegend';
import { EquityChart, SignedAmount, Text } from '../../../components';
import {
  findNearestPoint,
  toEpochMs
} from '../../../components/charts/chartLayout';
import { formatSignedPercent, formatSignedUsd } from '../../../format';
import { PeriodControl } from '../../leaderboard/PeriodControl';
import { EquityFigure } from '../../trade/EquityFigure';

const PERIODS = ['24h', '7d', '30d', 'all'];

const getMarkerTone = ({ kind, pnlUsd }) => {
  if (kind === 'version') return 'primary';
  return pnlUsd > 0 ? 'gain' : 'loss';
};

const buildChartData = chart => {
  const points = chart.points.map(({ at, equityUsd }) => ({
    at,
    time: toEpochMs(at),
    value: equityUsd
  }));
  if (points.length === 0) return { points, markers: [] };
  const markers = chart.markers.map(marker => ({
    ...marker,
    tone: getMarkerTone(marker),
    pointTime: findNearestPoint(points, toEpochMs(marker.at)).time
  }));
  return { points, markers };
};

/**
 * The equity figure, its change, the scrubbable chart and the period control.
 *
 * @param {object} props
 * @param {import('../../../api/schema').components['schemas']['EquityChart']} props.chart
 * @param {boolean} [props.isExpanded] The large variant with axes, for a Card.
 */
export const EquityPanel = ({
  chart,
  period,
  onChangePeriod,
  isExpanded = false
}) => {
  const { t } = useTranslation();
  const [cursorTime, setCursorTime] = useState(null);
  const { points, markers } = useMemo(() => buildChartData(chart), [chart]);
  const formatChange = value =>
    chart.roiPct === null
      ? formatSignedUsd(value)
      : `${formatSignedUsd(value)} (${formatSignedPercent(chart.roiPct)})`;
  const periodControl = (
    <PeriodControl
      periods={PERIODS}
      value={period}
      className={isExpanded && 'w-52'}
      onChange={onChangePeriod}
    />
  );

  return (
    <View className="gap-2.5">
      <View className="flex-row items-start">
        <View accessible className="flex-1">
          <EquityFigure equityUsd={chart.equityUsd} />
          <Text variant="small" tone="secondary">
            <SignedAmount
              variant="small"
              value={chart.pnlUsd}
              format={formatChange}
            />{' '}
            {t(`botDetail.chart.captions.${period}`)}
          </Text>
        </View>
        {isExpanded && periodControl}
      </View>
      <EquityChart
        label={t('botDetail.chart.label')}
        points={points}
        markers={markers}
        height={isExpanded ? 250 : 124}
        hasAxes={isExpanded}
        backdrop={isExpanded ? 'surface' : 'background'}
        onScrub={point => setCursorTime(point?.time)}
      />
      {markers.length > 0 && (
        <MarkerLegend
          markers={markers}
          activeMarker={markers.find(
            ({ pointTime }) => pointTime === cursorTime
          )}
        />
      )}
      {Boolean(chart.transfersUsd) && (
        <Text variant="caption" tone="secondary">
          {t('botDetail.chart.transfers', {
            amount: formatSignedUsd(chart.transfersUsd)
          })}
        </Text>
      )}
      {!isExpanded && periodControl}
    </View>
  );
};
