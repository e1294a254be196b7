export type Login = { email: string; displayName: string; password: string };

export const TEACHER: Login = {
  email: "teacher@school.example",
  displayName: "Ms. Alvarez",
  password: "jotwren-teacher",
};

export const COUNSELOR: Login = {
  email: "counselor@school.example",
  displayName: "Mr. Okafor",
  password: "jotwren-counselor",
};
