// Limits are literals because a migration must not change when the domain's constants do.
//
// The two largest tables have a unique index on `id` instead of a primary key, because an import
// can drop a declared index. Maintaining one on random ids rewrites most of it for every chunk.
// `meal` is checked with OR, because a CHECK builds a temporary table per row for a longer IN list.
export const INITIAL_SCHEMA = `
CREATE TABLE profile (
  id TEXT PRIMARY KEY NOT NULL,
  sex TEXT NOT NULL CHECK (sex IN ('male', 'female')),
  birthDate TEXT NOT NULL,
  heightCm REAL NOT NULL CHECK (heightCm BETWEEN 120 AND 230),
  activity INTEGER NOT NULL CHECK (activity BETWEEN 1 AND 5),
  goal TEXT NOT NULL CHECK (goal IN ('lose', 'recomp', 'maintain', 'gain')),
  units TEXT NOT NULL CHECK (units IN ('metric', 'imperial')),
  disclaimerAcceptedAt TEXT NOT NULL,
  targetKcal INTEGER NOT NULL CHECK (targetKcal >= 1200),
  targetProteinG INTEGER NOT NULL CHECK (targetProteinG > 0),
  customKcal INTEGER CHECK (customKcal BETWEEN 1200 AND 6000),
  customProteinG INTEGER CHECK (customProteinG BETWEEN 40 AND 400),
  measuredMaintenanceKcal INTEGER CHECK (measuredMaintenanceKcal > 0),
  maintenanceAcceptedDate TEXT,
  backupReminderDate TEXT,
  updatedAt TEXT NOT NULL
);
CREATE UNIQUE INDEX profileSingleRow ON profile ((id IS NOT NULL));

CREATE TABLE targetHistory (
  effectiveDate TEXT PRIMARY KEY NOT NULL,
  targetKcal INTEGER NOT NULL CHECK (targetKcal >= 1200),
  targetProteinG INTEGER NOT NULL CHECK (targetProteinG > 0),
  goal TEXT NOT NULL CHECK (goal IN ('lose', 'recomp', 'maintain', 'gain')),
  referenceWeightKg REAL NOT NULL CHECK (referenceWeightKg BETWEEN 30 AND 300)
);

CREATE TABLE foods (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
  searchKey TEXT NOT NULL,
  servingLabel TEXT NOT NULL,
  kcal REAL NOT NULL CHECK (kcal BETWEEN 0 AND 5000),
  proteinG REAL NOT NULL CHECK (proteinG BETWEEN 0 AND 500),
  carbsG REAL NOT NULL CHECK (carbsG BETWEEN 0 AND 500),
  fatG REAL NOT NULL CHECK (fatG BETWEEN 0 AND 500),
  saved INTEGER NOT NULL CHECK (saved IN (0, 1)),
  lastUsedAt TEXT,
  deletedAt TEXT
);
CREATE INDEX foodsByLastUse ON foods (lastUsedAt) WHERE deletedAt IS NULL;
CREATE INDEX foodsBySaved ON foods (saved, searchKey) WHERE deletedAt IS NULL;

CREATE TABLE foodEntries (
  id TEXT NOT NULL,
  date TEXT NOT NULL,
  meal TEXT NOT NULL
    CHECK (meal IN ('breakfast', 'lunch') OR meal IN ('dinner', 'snacks')),
  position INTEGER NOT NULL,
  foodId TEXT NOT NULL REFERENCES foods (id),
  servings REAL NOT NULL CHECK (servings BETWEEN 0.1 AND 20),
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
  servingLabel TEXT NOT NULL,
  kcal REAL NOT NULL CHECK (kcal BETWEEN 0 AND 5000),
  proteinG REAL NOT NULL CHECK (proteinG BETWEEN 0 AND 500),
  carbsG REAL NOT NULL CHECK (carbsG BETWEEN 0 AND 500),
  fatG REAL NOT NULL CHECK (fatG BETWEEN 0 AND 500),
  createdAt TEXT NOT NULL
);
CREATE UNIQUE INDEX foodEntriesById ON foodEntries (id);
CREATE INDEX foodEntriesByDate ON foodEntries (date, position);
CREATE INDEX foodEntriesByFood ON foodEntries (foodId, createdAt);

CREATE TABLE exercises (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
  nameKey TEXT NOT NULL UNIQUE,
  createdAt TEXT NOT NULL
);

CREATE TABLE workouts (
  id TEXT PRIMARY KEY NOT NULL,
  date TEXT NOT NULL,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
  status TEXT NOT NULL CHECK (status IN ('draft', 'completed')),
  notes TEXT,
  createdAt TEXT NOT NULL
);
CREATE INDEX workoutsByDate ON workouts (date, createdAt, id);
CREATE INDEX workoutsByStatus ON workouts (status, date, createdAt, id);

CREATE TABLE workoutSets (
  id TEXT NOT NULL,
  workoutId TEXT NOT NULL REFERENCES workouts (id) ON DELETE CASCADE,
  exerciseId TEXT NOT NULL REFERENCES exercises (id),
  position INTEGER NOT NULL,
  reps INTEGER CHECK (reps BETWEEN 0 AND 100),
  weightKg REAL CHECK (weightKg BETWEEN 0 AND 500),
  completed INTEGER NOT NULL CHECK (completed IN (0, 1))
);
CREATE UNIQUE INDEX workoutSetsById ON workoutSets (id);
CREATE INDEX workoutSetsByWorkout ON workoutSets (workoutId, position);
CREATE INDEX workoutSetsByExercise ON workoutSets (exerciseId, workoutId, weightKg, reps);

CREATE TABLE measurements (
  id TEXT PRIMARY KEY NOT NULL,
  date TEXT NOT NULL UNIQUE,
  weightKg REAL NOT NULL CHECK (weightKg BETWEEN 30 AND 300),
  waistCm REAL CHECK (waistCm BETWEEN 40 AND 200)
);

CREATE TABLE flexEvents (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
  date TEXT NOT NULL,
  extraKcal INTEGER NOT NULL CHECK (extraKcal > 0),
  spreadDays INTEGER NOT NULL CHECK (spreadDays BETWEEN 1 AND 6),
  status TEXT NOT NULL CHECK (status IN ('planned', 'done', 'cancelled'))
);
CREATE INDEX flexEventsByDate ON flexEvents (date, id);
CREATE INDEX flexEventsByStatus ON flexEvents (status, date);

CREATE TABLE weeklyReviews (
  id TEXT PRIMARY KEY NOT NULL,
  weekStart TEXT NOT NULL UNIQUE,
  avgKcal REAL,
  avgProteinG REAL,
  daysLogged INTEGER NOT NULL CHECK (daysLogged BETWEEN 0 AND 7),
  workouts INTEGER NOT NULL CHECK (workouts >= 0),
  weightTrendChangeKg REAL,
  waistChangeCm REAL,
  flexKcalUsed INTEGER NOT NULL CHECK (flexKcalUsed >= 0),
  guidance TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  viewedAt TEXT
);
`;
