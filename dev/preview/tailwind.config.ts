// NativeWind runs Tailwind with the config that it finds in the working directory.
export { default } from "@jotwren/mobile/tailwind.config";
