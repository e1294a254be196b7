import type { ReactNode } from "react";

import { ScrollView, View } from "react-native";

import { Screen, useScrollEndPadding } from "../common/Screen";
import { AccountSettings } from "./AccountSettings";
import { DeletionSettings } from "./DeletionSettings";
import { ReminderSettings } from "./ReminderSettings";
import { SchoolYearSettings } from "./SchoolYearSettings";

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <ScrollView
        contentContainerStyle={{ paddingBottom: useScrollEndPadding() }}
      >
        <View className="gap-6 px-4 pt-2">
          <ReminderSettings />
          <SchoolYearSettings />
          <AccountSettings />
          <DeletionSettings />
        </View>
      </ScrollView>
    </Screen>
  );
}
