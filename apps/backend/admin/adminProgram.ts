import type { Queryable } from "@jotwren/database/connect";
import { LIMITS } from "@jotwren/domain/limits";
import { idSchema } from "@jotwren/domain/record";
import { emailSchema } from "@jotwren/domain/signIn";
import { textUpTo } from "@jotwren/domain/text";
import { Argument, Command } from "commander";
import { z } from "zod";

import { OperatorError } from "../command";
import { listStudents } from "../feature/student/studentQueries";
import {
  addUser,
  listDeletionRequests,
  lockAccount,
  resetPassword,
  signOutAll,
} from "./accounts";
import { deleteUser } from "./deleteUser";
import { generatePassword } from "./generatePassword";
import { type SharedRole, shareStudent, unshareStudent } from "./sharing";

/** Runs a job on the database and prints the lines that it gives. */
type Run = (job: (db: Queryable) => Promise<string[]>) => Promise<void>;

const nameSchema = textUpTo(LIMITS.userName).min(1, "Enter a name.");
const roleSchema = z
  .string()
  .toLowerCase()
  .pipe(z.enum(["recorder", "viewer"], "Give recorder or viewer."));

const EMAIL = argument("EMAIL", "the user's e-mail address", emailSchema);
const NAME = argument(
  "NAME",
  'what colleagues see, in quotes: "Ms. Rivera"',
  nameSchema,
);
const STUDENT_ID = argument("STUDENT_ID", "as `students` lists it", idSchema);
const ROLE = argument("ROLE", "recorder or viewer", roleSchema);

export function adminProgram(run: Run): Command {
  const program = new Command("npm run admin --")
    .description("Manage the accounts in the database at DATABASE_URL.")
    .showHelpAfterError();

  program
    .command("add-user")
    .description("make an account and print its password")
    .addArgument(EMAIL)
    .addArgument(NAME)
    .action((email: string, displayName: string) =>
      run(async (db) => {
        const password = generatePassword();
        await addUser(db, { email, displayName, password });
        return [`Added ${email}. The password is:`, password];
      }),
    );

  program
    .command("reset-password")
    .description("print a new password and sign the user out everywhere")
    .addArgument(EMAIL)
    .action((email: string) =>
      run(async (db) => {
        const password = generatePassword();
        await resetPassword(db, email, password);
        return [`Signed ${email} out. The new password is:`, password];
      }),
    );

  program
    .command("students")
    .description("list the user's students, with ids and roles")
    .addArgument(EMAIL)
    .action((email: string) =>
      run(async (db) => {
        const user = await lockAccount(db, email);
        const students = await listStudents(db, user.id);
        if (students.length === 0) return [`${email} has no students.`];
        return students.map(({ id, role, displayName }) =>
          row(id, role.padEnd("recorder".length), displayName),
        );
      }),
    );

  program
    .command("share")
    .description("give the user access to a student, or change their role")
    .addArgument(STUDENT_ID)
    .addArgument(EMAIL)
    .addArgument(ROLE)
    .action((studentId: string, email: string, role: SharedRole) =>
      run(async (db) => {
        await shareStudent(db, { studentId, email, role });
        return [`${email} is now a ${role} for that student.`];
      }),
    );

  program
    .command("unshare")
    .description("take away the user's access to a student")
    .addArgument(STUDENT_ID)
    .addArgument(EMAIL)
    .action((studentId: string, email: string) =>
      run(async (db) => {
        await unshareStudent(db, { studentId, email });
        return [`${email} no longer has access to that student.`];
      }),
    );

  program
    .command("deletion-requests")
    .description("list the users who asked for deletion, oldest first")
    .action(() =>
      run(async (db) => {
        const users = await listDeletionRequests(db);
        if (users.length === 0) return ["No one has asked for deletion."];
        return users.map((user) =>
          row(user.deletionRequestedAt, user.email, user.displayName),
        );
      }),
    );

  program
    .command("delete-user")
    .description("erase the account and all that its user wrote, for good")
    .addArgument(EMAIL)
    .action((email: string) =>
      run(async (db) => {
        const { passedOn, erased } = await deleteUser(db, email);
        return [
          `Deleted ${email}.`,
          `Students passed to a colleague: ${passedOn}. Students erased: ${erased}.`,
        ];
      }),
    );

  program
    .command("sign-out-all")
    .description("end every sign-in; run it after restoring a backup")
    .action(() =>
      run(async (db) => [`Sign-ins ended: ${await signOutAll(db)}.`]),
    );

  return program;
}

function argument(name: string, help: string, schema: z.ZodType): Argument {
  return new Argument(`<${name}>`, help).argParser((typed) => {
    const { data, error } = schema.safeParse(typed.trim());
    if (error) throw new OperatorError(`${name}: ${error.issues[0]?.message}`);
    return data;
  });
}

/** A control character in a name must not reach the terminal, or start a line of its own. */
function row(...cells: (string | null)[]): string {
  return cells.join("  ").replace(/\p{Cc}/gu, " ");
}
