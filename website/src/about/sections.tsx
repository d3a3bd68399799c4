import './sections.css';

import type { ReactNode } from 'react';

import { CREDITS } from '@/constants/credits';
import { getSeverityColor } from '@/constants/theme';
import {
  FRONT_NAMES,
  FRONT_SCOPES,
  SEVERITY_DESCRIPTIONS,
  SEVERITY_LEVELS,
} from '@/constants/vocabulary';
import type { FrontId } from '@/models/api';

import { ExternalLink } from '../components/ExternalLink';
import { FlightFigure } from './FlightFigure';

export function Reporting(): ReactNode {
  return (
    <>
      <p>
        Every event summarises at least one published report and links to it. When one side makes a
        claim, the title says whose it is. Casualty figures keep the wording of their source. Most
        titles, positions and severities are derived automatically and can be wrong, so open the
        source.
      </p>
      <p>
        Days are UTC. When a report gives only a date, we show no time. A corrected event carries a
        note of what changed, and the link to a retracted one says why it was removed.
      </p>
    </>
  );
}

export function SeverityScale(): ReactNode {
  return (
    <>
      <p>Severity describes the scale and the target of an event, never its casualties.</p>
      <ol className="about-list card">
        {SEVERITY_LEVELS.map((level) => (
          <li key={level} className="severity-level">
            <strong style={{ backgroundColor: getSeverityColor(level) }}>{level}</strong>
            {SEVERITY_DESCRIPTIONS[level]}
          </li>
        ))}
      </ol>
    </>
  );
}

export function Fronts(): ReactNode {
  return (
    <>
      <p>
        Myanmar, the Sahel and eastern Congo are reported far less than other fronts. A count
        measures reports, not fighting.
      </p>
      <dl className="about-list card">
        {Object.entries(FRONT_NAMES).map(([frontId, name]) => (
          <div key={frontId} className="front-scope">
            <dt>{name}</dt>
            <dd>{FRONT_SCOPES[frontId as FrontId]}</dd>
          </div>
        ))}
      </dl>
    </>
  );
}

export function Estimates(): ReactNode {
  return (
    <>
      <p>
        Reports often name only a region or a sea, and seldom a launch site. We then draw a point in
        that broad area, and the event’s card says “Estimated position”. The shaded circle around it
        shows uncertainty, not damage. A solid marker on a town means the town, not an exact spot.
      </p>
      <div className="about-figures">
        <FlightFigure title="Reported" description="Solid marker and solid path" />
        <FlightFigure title="Estimated" description="Hollow marker and dashed path" isEstimated />
      </div>
      <p>
        Flight paths are illustrative. Reports give the ends of a flight, not its route. The map
        shows internationally recognised borders, with disputed lines dashed.
      </p>
    </>
  );
}

export function Credits(): ReactNode {
  return (
    <ul className="about-list card">
      {CREDITS.map(({ name, url, usage, license, licenseUrl }) => (
        <li key={name} className="credit">
          <ExternalLink href={url} className="text-link">
            {name}
          </ExternalLink>
          <p>{usage}</p>
          <ExternalLink href={licenseUrl} className="tag hoverable">
            {license}
          </ExternalLink>
        </li>
      ))}
    </ul>
  );
}

export function Privacy(): ReactNode {
  return (
    <>
      <p>
        <strong>We collect nothing about you.</strong> Groundtrack has no accounts, no tracking and
        no analytics. Our server logs neither your network address nor your browser.
      </p>
      <p>
        <strong>This website</strong> sets no cookie and loads nothing from anyone else. When you
        open a report, you visit its publisher, whose own privacy policy applies.
      </p>
      <p>
        <strong>In the app,</strong> no data leaves the device except feed fetches. Alerts, widgets
        and searches stay on your phone. A version of the app that draws its 2D maps with Mapbox
        also sends Mapbox a billing event, and its About screen says so.
      </p>
    </>
  );
}
