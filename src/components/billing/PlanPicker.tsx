import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';

import { Icon, Tappable, ThemedText } from '@/components/shared';
import { describePlan } from '@/services/billing';
import { RADIUS, SIZE, SPACE, themedStyles } from '@/theme';
import type { Plan } from '@/types/billing';

interface Props {
  plans: Plan[];
  chosenId: string;
  onChoose: (planId: string) => void;
}

/** The price is the largest text, as the App Store requires, and the trial comes second. */
export function PlanPicker({ plans, chosenId, onChoose }: Props) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.list}>
      {plans.map((plan) => {
        const { name, interval, trialNote } = describePlan(plan);
        const chosen = plan.id === chosenId;
        return (
          <Tappable
            key={plan.id}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChoose(plan.id)}
            style={[styles.plan, chosen && styles.chosen]}
          >
            <Icon
              shape={chosen ? CircleCheck : Circle}
              tone={chosen ? 'accent' : 'muted'}
              size={SIZE.largeIcon}
            />
            <View style={styles.words}>
              <View>
                <ThemedText variant="strong">{name}</ThemedText>
                {trialNote && (
                  <ThemedText variant="small" tone="secondary">
                    {trialNote}
                  </ThemedText>
                )}
              </View>
              <View style={styles.price}>
                <ThemedText variant="heading">{plan.price}</ThemedText>
                <ThemedText variant="caption" tone="secondary">
                  {interval}
                </ThemedText>
              </View>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  list: { gap: SPACE.sm },
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: SIZE.border,
    borderColor: colors.border,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.tint },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
  price: { marginLeft: 'auto', alignItems: 'flex-end' },
}));
