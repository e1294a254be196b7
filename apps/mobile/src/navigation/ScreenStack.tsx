import type { ReactNode } from "react";

import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { ChartWeekScreen } from "../components/chart/ChartWeekScreen";
import { ChartEditScreen } from "../components/chartEdit/ChartEditScreen";
import { HomeScreen } from "../components/home/HomeScreen";
import { NoteEditScreen } from "../components/note/NoteEditScreen";
import { QuickNoteScreen } from "../components/note/QuickNoteScreen";
import { ChangePasswordScreen } from "../components/settings/ChangePasswordScreen";
import { SettingsScreen } from "../components/settings/SettingsScreen";
import { StudentDetailScreen } from "../components/student/StudentDetailScreen";
import { StudentEditScreen } from "../components/student/StudentEditScreen";
import { usePorts } from "../state/contexts";
import { useNavigationTheme } from "../theme/useNavigationTheme";
import { usePalette } from "../theme/usePalette";
import type { Routes } from "./routes";

const Stack = createNativeStackNavigator<Routes>();

export function ScreenStack(): ReactNode {
  const { crashReports } = usePorts();
  const palette = usePalette();
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator
        screenOptions={{
          headerShadowVisible: false,
          headerBackButtonDisplayMode: "minimal",
          headerTintColor: palette.ink,
        }}
        screenListeners={({ route }) => ({
          focus: () => crashReports.noteScreen(route.name),
        })}
      >
        <Stack.Screen
          name="Home"
          component={HomeScreen}
          options={{ title: "Students", headerShown: false }}
        />
        <Stack.Screen
          name="QuickNote"
          component={QuickNoteScreen}
          // Otherwise a tap on a second student would swap the name above the first one's draft.
          getId={({ params }) => params.student.id}
          options={{ title: "New note" }}
        />
        <Stack.Screen
          name="NoteEdit"
          component={NoteEditScreen}
          options={{ title: "Edit note" }}
        />
        <Stack.Screen
          name="StudentDetail"
          component={StudentDetailScreen}
          options={{ title: "Notes and charts" }}
        />
        <Stack.Screen
          name="StudentEdit"
          component={StudentEditScreen}
          options={({ route }) => ({
            title: route.params.student ? "Edit student" : "New student",
          })}
        />
        <Stack.Screen
          name="ChartWeek"
          component={ChartWeekScreen}
          options={{
            title: "Chart",
            headerStyle: { backgroundColor: palette.surface },
            // From iOS 26 a swipe anywhere goes back, which would swallow the week swipe.
            fullScreenGestureEnabled: false,
          }}
        />
        <Stack.Screen
          name="ChartEdit"
          component={ChartEditScreen}
          options={({ route }) => ({
            title: route.params.chart ? "Edit chart" : "New chart",
          })}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen
          name="ChangePassword"
          component={ChangePasswordScreen}
          options={{ title: "Change password" }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
