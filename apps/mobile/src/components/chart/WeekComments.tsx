import { Fragment, type ReactNode } from "react";

import type { DayComment } from "@jotwren/domain/chart/dayRecords";
import type { Day } from "@jotwren/domain/days";
import type { Shown } from "@jotwren/sync/logbookTypes";
import { Pressable } from "react-native";

import { shortDay } from "../../words/dates";
import { Byline } from "../common/Byline";
import { Card, Divider } from "../common/Card";
import { Section } from "../common/Section";
import { Text } from "../common/Text";

type Props = { comments: Shown<DayComment>[]; onOpenDay(date: Day): void };

export function WeekComments({ comments, onOpenDay }: Props): ReactNode {
  return (
    <Section title="Comments">
      {comments.length === 0 ? (
        <Text color="muted">
          None for this week. Tap a day at the top, or hold its column, to add
          one.
        </Text>
      ) : (
        <Card>
          {comments.map((comment, index) => (
            <Fragment key={comment.date}>
              {index > 0 && <Divider />}
              <Pressable
                role="button"
                onPress={() => onOpenDay(comment.date)}
                className="gap-1 px-4 py-3 active:opacity-60"
              >
                <Text variant="label">{shortDay(comment.date)}</Text>
                <Text>{comment.text}</Text>
                <Byline record={comment} />
              </Pressable>
            </Fragment>
          ))}
        </Card>
      )}
    </Section>
  );
}
