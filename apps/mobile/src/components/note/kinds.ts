import {
  type Intensity,
  KIND_LABELS,
  type NoteKind,
} from "@jotwren/domain/note";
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
  win: {
    label: KIND_LABELS.win,
    icon: Star,
    color: "win",
    box: "border-win bg-winSoft",
  },
  growth: {
    label: KIND_LABELS.growth,
    icon: TrendingUp,
    color: "growth",
    box: "border-growth bg-growthSoft",
  },
  observation: {
    label: KIND_LABELS.observation,
    icon: Eye,
    color: "observation",
    box: "border-observation bg-observationSoft",
  },
  concern: {
    label: KIND_LABELS.concern,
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
