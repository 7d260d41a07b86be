import { mdiShieldCheckOutline } from '@mdi/js';

import { EmptyState, Page, PagedList, Section, SplitLayout } from '@/components/ui';
import { useFlaggedSubjectsQuery } from '@/queries/moderation';

import { FlaggedSubjectRow } from './FlaggedSubjectRow';
import { OwnerlessEvents } from './OwnerlessEvents';

export function ModerationPage() {
  const subjectsQuery = useFlaggedSubjectsQuery();

  return (
    <Page title="Moderation" caption="Platform admin">
      <SplitLayout aside={<OwnerlessEvents />}>
        <Section title="Reported content">
          <PagedList
            query={subjectsQuery}
            errorTitle="Couldn’t load reported content"
            renderItem={(subject) => <FlaggedSubjectRow key={subject.subjectId} subject={subject} />}
            emptyState={
              <EmptyState
                icon={mdiShieldCheckOutline}
                title="Nothing to review"
                message="Posts, sessions, clubs and profiles that players report appear here."
              />
            }
          />
        </Section>
      </SplitLayout>
    </Page>
  );
}
