import {Fragment} from 'react';
import {CartesianChart, Line, Scatter} from 'victory-native';

export default function TrendLines({
  points,
  series,
  range: [least, most],
  inset,
  colors,
}) {
  return (
    <CartesianChart
      data={points}
      xKey="at"
      yKeys={series}
      domain={{y: [least, most]}}
      domainPadding={{left: 10, right: 10, top: 0, bottom: 0}}
      padding={{top: inset, bottom: inset}}
      xAxis={{lineWidth: 0}}
      yAxis={[
        {
          tickValues: [least, (least + most) / 2, most],
          lineColor: colors.outline,
          lineWidth: 1,
        },
      ]}>
      {chart =>
        series.map((key, index) => {
          const color = index === 0 ? colors.primary : colors.text;
          return (
            <Fragment key={key}>
              <Line points={chart.points[key]} color={color} strokeWidth={3} />
              <Scatter
                points={chart.points[key]}
                color={color}
                radius={5}
                shape={index === 0 ? 'circle' : 'square'}
              />
            </Fragment>
          );
        })
      }
    </CartesianChart>
  );
}
