import { z } from 'zod';
import { rupiahOrZeroField } from './amounts.ts';
import { pickedFiles } from './attachments.ts';
import { Constants } from './database.types.ts';
import { day, name, optionalText, requiredText } from './fields.ts';
import { type Point, projectPlace } from './geo.ts';
import type { Day } from './time.ts';

export const projectStatus = z.enum(Constants.public.Enums.project_status);
export const taskStatus = z.enum(Constants.public.Enums.task_status);

export const projectCard = z.object({
  id: z.string(),
  name: z.string(),
  client: z.string().nullable(),
  status: projectStatus,
  progress: z.object({
    percent: z.number(),
    tasks: z.number(),
    done: z.number(),
    overdue: z.number(),
  }),
});

export const projectCost = z.object({
  budget: z.number(),
  total: z.number(),
  parts: z.array(
    z.object({ part: z.enum(['materials', 'expenses', 'labour']), amount: z.number() }),
  ),
});

export const projectForm = z.object({
  name,
  client: z.string().trim().max(100, 'nameTooLong'),
  status: projectStatus,
  budget: rupiahOrZeroField,
  team: z.array(z.string()),
  site: projectPlace.shape.site,
});

const weight = z
  .string()
  .trim()
  .regex(/^([1-9]\d{0,2}|1000)?$/, 'weight')
  .transform((text) => Number(text || 1));

export const taskForm = z.object({
  title: name,
  assigneeId: z.string().transform((id) => id || undefined),
  dueDate: z
    .string()
    .transform((text) => text || undefined)
    .pipe(day.optional()),
  weight,
});

export const taskNoteForm = z
  .object({ text: optionalText, files: pickedFiles })
  .refine(({ text, files }) => text || files.length > 0, { path: ['text'], error: 'emptyNote' });

export const reportForm = (today: Day) =>
  z.object({
    reportDate: day.refine((date) => date <= today, 'reportAhead'),
    text: requiredText,
    files: pickedFiles,
  });

const DEGREES = String.raw`(-?\d{1,3}[.,]\d+)`;
const COORDINATES = new RegExp(String.raw`^\(?${DEGREES}\s*[,;\s]\s*${DEGREES}\)?$`);

/** Reads "-6.37, 106.902" as map apps copy it, with decimal commas too on an Indonesian phone. */
export function readCoordinates(typed: string): Point | null {
  const [, ...parts] = COORDINATES.exec(typed.trim().replaceAll('−', '-')) ?? [];
  const [lat = NaN, lng = NaN] = parts.map((part) => Number(part.replace(',', '.')));
  return Math.abs(lat) <= 85 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

export const coordinatesText = ({ lat, lng }: Point) => `${lat.toFixed(6)}, ${lng.toFixed(6)}`;

export type ProjectStatus = z.output<typeof projectStatus>;
export type TaskStatus = z.output<typeof taskStatus>;
export type ProjectForm = z.output<typeof projectForm>;
export type TaskForm = z.output<typeof taskForm>;
