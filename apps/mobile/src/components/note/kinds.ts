import type { Intensity, NoteKind } from "@jotwren/domain/note";
import type { LucideIcon } from "lucide-react-native";
import Eye from "lucide-react-native/icons/eye";
import Flag from "lucide-react-native/icons/flag";
import Star from "lucide-react-native/icons/star";
import TrendingUp from "lucide-react-native/icons/trending-up";

import type { ColorName } from "../../theme/palette";

type KindLook = {
  label: string;
  icon: LucideIcon;
  color: ColorName;
  box: string;
};

export const KIND_LOOKS: Record<NoteKind, KindLook> = {
  win: { label: "Win", icon: Star, color: "win", box: "border-win bg-winSoft" },
  growth: {
    label: "Growth",
    icon: TrendingUp,
    color: "growth",
    box: "border-growth bg-growthSoft",
  },
  observation: {
    label: "Observation",
    icon: Eye,
    color: "observation",
    box: "border-observation bg-observationSoft",
  },
  concern: {
    label: "Concern",
    icon: Flag,
    color: "concern",
    box: "border-concern bg-concernSoft",
  },
};

export const INTENSITY_LABELS: Record<Intensity, string> = {
  low: "Low",
  medium: "Medium",
  high: "High",
};
