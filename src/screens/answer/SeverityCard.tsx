import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import { StyleSheet, View } from 'react-native';

import type { Question, Severity } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Typography } from '../../components/Typography';
import {
  getAnswerLabels,
  getVerdict,
  type Verdict,
} from '../../content/answerLabels';
import { commonStyles, radius, spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';

const LEVELS: Severity[] = ['low', 'medium', 'high', 'urgent'];
const VERDICT_ICONS = {
  low: CircleCheck,
  medium: CircleAlert,
  high: CircleAlert,
  urgent: OctagonX,
};

function VerdictRow({ verdict }: { verdict: Verdict }) {
  const { foreground } = useColors().severity[verdict.level];
  const Icon = VERDICT_ICONS[verdict.level];
  return (
    <View style={commonStyles.tightRow}>
      <Icon size={20} color={foreground} />
      <Typography
        variant="bodyStrong"
        color={foreground}
        style={commonStyles.fill}
      >
        {verdict.label}
      </Typography>
    </View>
  );
}

export function SeverityCard({
  question,
  severity,
}: {
  question: Question;
  severity: Severity;
}) {
  const colors = useColors();
  const tone = colors.severity[severity];
  const labels = getAnswerLabels(question.topic);
  const verdict = getVerdict(question);
  return (
    <Card
      title={labels.severity}
      accessory={<Badge label={labels.levels[severity]} tone={tone} />}
    >
      <View style={styles.meter}>
        {LEVELS.map((level, index) => (
          <View
            key={level}
            style={[
              styles.segment,
              {
                backgroundColor:
                  index <= LEVELS.indexOf(severity)
                    ? tone.foreground
                    : colors.surfaceMuted,
              },
            ]}
          />
        ))}
      </View>
      {verdict && <VerdictRow verdict={verdict} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 8, borderRadius: radius.pill },
});
