import './AboutPage.css';

import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type { ReactNode } from 'react';

import { ARCHIVE_START_DATE } from '@/models/calendar';
import { formatMonthAndYear } from '@/models/timeFormat';

import { DocumentLayout } from '../components/DocumentLayout';
import { Icon } from '../components/Icon';
import { Credits, Estimates, Fronts, Privacy, Reporting, SeverityScale } from './sections';

const SECTIONS = [
  { id: 'reports', title: 'From report to event', Content: Reporting },
  { id: 'severity', title: 'Severity scale', Content: SeverityScale },
  { id: 'fronts', title: 'The fronts', Content: Fronts },
  { id: 'estimates', title: 'How estimates work', Content: Estimates },
  { id: 'sources', title: 'Sources and licences', Content: Credits },
  { id: 'privacy', title: 'Privacy', Content: Privacy },
];

export function AboutPage(): ReactNode {
  return (
    <DocumentLayout>
      <div className="about">
        <div className="about__introduction">
          <h1>Published reports of strikes, replayed on a globe</h1>
          <p>
            Groundtrack shows launches, interceptions and impacts where the reports put them, for
            every day since {formatMonthAndYear(ARCHIVE_START_DATE)}.
          </p>
        </div>
        <p className="about__warning">
          <Icon icon={faTriangleExclamation} size={20} />
          <span>
            <strong>Groundtrack is not a warning system.</strong> It carries summaries of published
            reports only. They can be late, incomplete or wrong. For your safety, follow your local
            authorities.
          </span>
        </p>
        <nav aria-label="On this page" className="about__contents">
          {SECTIONS.map(({ id, title }) => (
            <a key={id} href={`#${id}`} className="label hoverable">
              {title}
            </a>
          ))}
        </nav>
        <div className="about__sections">
          {SECTIONS.map(({ id, title, Content }) => (
            <section key={id} id={id}>
              <h2>{title}</h2>
              <Content />
            </section>
          ))}
        </div>
      </div>
    </DocumentLayout>
  );
}
