import type { ReactNode } from "react";

import { LIMITS } from "@jotwren/domain/limits";
import Archive from "lucide-react-native/icons/archive";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";

import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { FormField } from "../common/FormField";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { TitledGroup } from "../common/TitledGroup";
import { type ChartForm, useGoalDrafts } from "./useGoalDrafts";

export function GoalsEditor({ form }: { form: ChartForm }): ReactNode {
  const goals = useGoalDrafts(form);
  return (
    <>
      {goals.active.map(({ key, index, isNew, justAdded }, place) => {
        const name = `goal ${place + 1}`;
        return (
          <View key={key} className="-mt-2">
            <View className="-mr-2 flex-row items-center">
              <Text variant="label" aria-hidden className="flex-1 pt-3">
                Goal {place + 1}
              </Text>
              <IconButton
                icon={ArrowUp}
                label={`Move ${name} up`}
                disabled={place === 0}
                onPress={() => goals.swap(place, place - 1)}
              />
              <IconButton
                icon={ArrowDown}
                label={`Move ${name} down`}
                disabled={place === goals.active.length - 1}
                onPress={() => goals.swap(place, place + 1)}
              />
              {isNew ? (
                <IconButton
                  icon={X}
                  label={`Remove ${name}`}
                  onPress={() => goals.remove(index)}
                />
              ) : (
                <IconButton
                  icon={Archive}
                  label={`Archive ${name}`}
                  onPress={() => goals.setArchived(index, true)}
                />
              )}
            </View>
            <FormField
              control={form.control}
              name={`goals.${index}.label`}
              label={`Goal ${place + 1}`}
              hideLabel
              placeholder="Such as Starts work within two minutes"
              limit={LIMITS.goalLabel}
              autoFocus={justAdded}
              multiline
              submitBehavior="blurAndSubmit"
              enterKeyHint="done"
              style={{ minHeight: 44 }}
            />
          </View>
        );
      })}
      <Button
        label="Add a goal"
        icon={Plus}
        look="outline"
        onPress={goals.add}
      />
      {goals.archived.length > 0 && (
        <View className="pt-3">
          <TitledGroup title="Archived goals">
            {goals.archived.map(({ key, index, label }) => (
              <Card
                key={key}
                className="flex-row items-center gap-2 py-1 pl-4 pr-2"
              >
                <Text color="muted" className="flex-1 py-1.5">
                  {label}
                </Text>
                <Button
                  label="Restore"
                  spokenName={`Restore ${label}`}
                  look="link"
                  onPress={() => goals.setArchived(index, false)}
                />
              </Card>
            ))}
          </TitledGroup>
        </View>
      )}
    </>
  );
}
