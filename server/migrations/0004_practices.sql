-- Up Migration

CREATE EXTENSION IF NOT EXISTS cube;

-- Cartesian coordinates in km. The chord between two points grows with their great-circle
-- distance, so a nearest-neighbour index scan returns rows in haversine order.
CREATE FUNCTION to_earth_point(lat double precision, lng double precision) RETURNS cube
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN cube(ARRAY[6371 * cosd(lat) * cosd(lng), 6371 * cosd(lat) * sind(lng), 6371 * sind(lat)]);

CREATE FUNCTION compute_distance_km(origin cube, destination cube) RETURNS double precision
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN 2 * 6371 * asin((origin <-> destination) / (2 * 6371));

-- One row per practice that a register lists or has listed.
CREATE TABLE register_entries (
  practice_id text PRIMARY KEY,
  nation text NOT NULL CHECK (nation IN ('england', 'scotland', 'wales', 'northern_ireland')),
  -- Every id under which the register has listed the practice, in any edition.
  register_ids text[] NOT NULL,
  name text NOT NULL,
  alternate_names text[] NOT NULL,
  address_lines text[] NOT NULL,
  postcode text NOT NULL,
  register_url text NOT NULL,
  website_url text,
  is_open boolean NOT NULL
);

-- NHS rows are stored whether or not they join, because a later register may list the practice.
CREATE TABLE nhs_records (
  source text NOT NULL CHECK (source IN ('dentists', 'acceptance', 'serviceSearch')),
  nhs_code text NOT NULL,
  source_date date NOT NULL,
  organisation_id text,
  name text NOT NULL,
  address_lines text[] NOT NULL,
  postcode text NOT NULL,
  details jsonb NOT NULL,
  PRIMARY KEY (source, nhs_code)
);

CREATE TABLE nhs_opening_times (
  organisation_id text PRIMARY KEY,
  hours jsonb NOT NULL
);

-- No foreign key: an override may be imported before the register that lists its practice.
CREATE TABLE practice_overrides (
  practice_id text PRIMARY KEY,
  details jsonb NOT NULL
);

-- The size and last keys of each dataset's latest edition, for detecting a truncated successor.
CREATE TABLE dataset_editions (
  dataset text PRIMARY KEY,
  key_count integer NOT NULL,
  last_keys text[] NOT NULL
);

-- Derived from the tables above and the gazetteer by rebuildPractices. Rows are never deleted.
CREATE TABLE practices (
  id text PRIMARY KEY,
  nation text NOT NULL,
  name text NOT NULL,
  address_lines text[] NOT NULL,
  town text,
  postcode text NOT NULL,
  register_url text NOT NULL,
  website_url text,
  is_open boolean NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  earth_point cube NOT NULL GENERATED ALWAYS AS (to_earth_point(lat, lng)) STORED,
  is_location_approximate boolean NOT NULL,
  is_referral_only boolean NOT NULL,
  nhs_accepting_adults boolean,
  nhs_accepting_children boolean,
  nhs_adults_confirmed_on date,
  nhs_children_confirmed_on date,
  google_rating double precision,
  rating_count integer,
  booking_email text,
  booking_email_expires_on date,
  treatments text[] NOT NULL,
  hours jsonb NOT NULL,
  search_name text COLLATE "C" NOT NULL,
  search_terms tsvector NOT NULL
) WITH (toast_tuple_target = 8160);
CREATE INDEX practices_earth_point_index ON practices USING gist (earth_point)
  WHERE is_open AND NOT is_referral_only;
CREATE INDEX practices_search_name_index ON practices (search_name, id) WHERE is_open;
CREATE INDEX practices_search_terms_index ON practices USING gin (search_terms) WHERE is_open;
