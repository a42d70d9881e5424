import Svg, { Circle, G, Path } from 'react-native-svg';
import { theme } from '@/theme';

const { accent, onPrimary, primary, body } = theme.colors;

/** A crew on its way to a site. */
export function EntryArt({ width }: { width: number }) {
  return (
    <Svg aria-hidden width={width} height={width * 0.8} viewBox="0 0 150 120">
      <Path
        d="M0 30h150M0 60h150M0 90h150M30 0v120M60 0v120M90 0v120M120 0v120"
        stroke={body}
        strokeWidth={0.4}
      />
      <Circle
        cx={104}
        cy={46}
        r={36}
        fill={theme.map.siteFill}
        stroke={accent}
        strokeDasharray="3 3"
      />
      <Path
        d="M14 104l22-6 8-24 26 4 14-22 20-10"
        fill="none"
        stroke={onPrimary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <G fill={onPrimary} stroke={primary} strokeWidth={2}>
        <Circle cx={14} cy={104} r={5} />
        <Circle cx={122} cy={62} r={5} />
        <Circle cx={88} cy={28} r={5} />
        <Circle cx={124} cy={32} r={5} />
        <Circle cx={104} cy={46} r={11} fill={accent} />
      </G>
    </Svg>
  );
}
