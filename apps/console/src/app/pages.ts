import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import type { ComponentType } from "react";
import { ClassPage } from "../pages/classes/class-page";
import { ClassesPage } from "../pages/classes/classes-page";
import { ImportsPage } from "../pages/imports/imports-page";
import { LogPage } from "../pages/log/log-page";
import { OverviewPage } from "../pages/overview/overview-page";
import { PeoplePage } from "../pages/people/people-page";
import { PersonPage } from "../pages/people/person-page";
import { SettingsPage } from "../pages/settings/settings-page";
import { PastePage } from "../pages/textbooks/paste-page";
import { TextbooksPage } from "../pages/textbooks/textbooks-page";
import { UnitPage } from "../pages/textbooks/unit-page";
import type { IconName } from "../ui/icon";

interface PageEntry {
  /** Under /admin. A page reads its `:name` parts with wouter's `useParams`. */
  path: string;
  page: ComponentType;
  menu?: [label: MessageDescriptor, icon: IconName];
}

export const PAGES: PageEntry[] = [
  { path: "/", page: OverviewPage, menu: [msg`Overview`, "stats-chart-outline"] },
  { path: "/people", page: PeoplePage, menu: [msg`People`, "person-outline"] },
  { path: "/people/:id", page: PersonPage },
  { path: "/classes", page: ClassesPage, menu: [msg`Classes`, "people-outline"] },
  { path: "/classes/:id", page: ClassPage },
  { path: "/textbooks", page: TextbooksPage, menu: [msg`Textbooks`, "book-outline"] },
  { path: "/textbooks/paste", page: PastePage },
  { path: "/textbooks/units/:id", page: UnitPage },
  { path: "/imports", page: ImportsPage, menu: [msg`Imports`, "cloud-upload-outline"] },
  { path: "/log", page: LogPage, menu: [msg`Log`, "time-outline"] },
  { path: "/settings", page: SettingsPage, menu: [msg`Settings`, "settings-outline"] },
];
