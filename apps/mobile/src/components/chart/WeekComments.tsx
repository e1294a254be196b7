import { Fragment, type ReactNode } from "react";

import type { DayComment } from "@jotwren/domain/chart/dayRecords";
import type { Day } from "@jotwren/domain/days";
import type { Shown } from "@jotwren/sync/logbookTypes";
import { Pressable } from "react-native";

import { shortDay } from "../../words/dates";
import { Byline } from "../common/Byline";
import { Card, Hairline } from "../common/Card";
import { Text } from "../common/Text";
import { TitledGroup } from "../common/TitledGroup";

type Props = { comments: Shown<DayComment>[]; onOpenDay(date: Day): void };

export function WeekComments({ comments, onOpenDay }: Props): ReactNode {
  return (
    <TitledGroup title="Comments">
      {comments.length === 0 ? (
        <Text color="muted">
          None for this week. Tap a day at the top, or hold its column, to add
          one.
        </Text>
      ) : (
        <Card>
          {comments.map((comment, index) => (
            <Fragment key={comment.date}>
              {index > 0 && <Hairline />}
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
    </TitledGroup>
  );
}
