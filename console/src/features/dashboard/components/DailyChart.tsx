import type { DashboardDay, DashboardFigures } from '@buriti/contracts/staff/dashboard';
import { ChartColumn } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Bar, CartesianGrid, ComposedChart, Legend, Line, Tooltip, XAxis, YAxis } from 'recharts';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Card } from '../../../components/ui/Card';
import { StatusBadge } from '../../../components/ui/StatusBadge';
import { getColorVariable } from '../../../config/colorVariables';
import { useFormat } from '../../../hooks/useFormat';

const CHART_STYLE = { width: '100%', height: '13rem' };
const AXIS_PROPS = {
  axisLine: false,
  tickLine: false,
  tick: { fill: getColorVariable('textSecondary'), fontSize: '0.75rem' },
};
const TOOLTIP_STYLE = {
  backgroundColor: getColorVariable('card'),
  borderColor: getColorVariable('line'),
  borderRadius: 12,
};

interface DailyChartProps {
  title: string;
  summary?: string;
  days: DashboardDay[];
  series: { key: keyof DashboardFigures; name: string; shape: 'bar' | 'line' }[];
  ticks?: number[];
  formatValue: (value: number) => string;
  formatTick?: (value: number) => string;
}

/** Once the chart has focus, the arrow keys move through the days. */
export function DailyChart({
  title,
  summary,
  days,
  series,
  ticks,
  formatValue,
  formatTick = formatValue,
}: DailyChartProps) {
  const { t } = useTranslation();
  const { formatDate, formatDayAndMonth } = useFormat();

  if (!days.some((day) => series.some(({ key }) => day[key]))) {
    return (
      <Card title={title}>
        <EmptyState icon={ChartColumn} title={t('dashboard.noData')} />
      </Card>
    );
  }

  return (
    <Card title={title} actions={summary && <StatusBadge tone="info">{summary}</StatusBadge>}>
      <ComposedChart responsive style={CHART_STYLE} data={days} aria-label={title} className="text-xs">
        <CartesianGrid vertical={false} stroke={getColorVariable('line')} />
        <XAxis dataKey="date" tickFormatter={formatDayAndMonth} minTickGap={24} {...AXIS_PROPS} />
        <YAxis
          width="auto"
          allowDecimals={false}
          ticks={ticks}
          domain={ticks && [0, Math.max(...ticks)]}
          tickFormatter={formatTick}
          {...AXIS_PROPS}
        />
        <Tooltip
          contentStyle={TOOLTIP_STYLE}
          cursor={{ stroke: getColorVariable('inputBorder') }}
          formatter={(value) => formatValue(Number(value))}
          labelFormatter={(date) => typeof date === 'string' && formatDate(date)}
        />
        {series.length > 1 && <Legend />}
        {series.map(({ key, name, shape }) =>
          shape === 'bar' ? (
            <Bar
              key={key}
              dataKey={key}
              name={name}
              fill={getColorVariable('primary')}
              radius={[4, 4, 0, 0]}
              maxBarSize={32}
              isAnimationActive={false}
            />
          ) : (
            <Line
              key={key}
              dataKey={key}
              name={name}
              type="monotone"
              stroke={getColorVariable('successText')}
              strokeWidth={2}
              dot={false}
              isAnimationActive={false}
            />
          ),
        )}
      </ComposedChart>
    </Card>
  );
}
