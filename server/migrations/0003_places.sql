-- Up Migration

-- Text that is searched by prefix uses the "C" collation, so that a B-tree index serves ^@.

CREATE TABLE places (
  id text COLLATE "C" PRIMARY KEY,
  source text NOT NULL CHECK (source IN ('bundled', 'ons')),
  name text NOT NULL,
  label text NOT NULL,
  -- The normalized names of the districts, counties and nation that contain the place.
  search_areas text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL
);

CREATE TABLE place_names (
  search_name text COLLATE "C" NOT NULL,
  place_id text COLLATE "C" NOT NULL REFERENCES places ON DELETE CASCADE,
  min_prefix_length integer NOT NULL,
  prefix_score integer NOT NULL,
  exact_score integer NOT NULL,
  PRIMARY KEY (place_id, search_name)
);
CREATE INDEX place_names_search_name_index ON place_names (search_name)
  INCLUDE (place_id, min_prefix_length, prefix_score, exact_score);

-- Districts ("LS1") and sectors ("LS1 4").
CREATE TABLE postcode_centroids (
  code text COLLATE "C" PRIMARY KEY,
  town text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL
);

-- Full postcodes ("LS1 4AP").
CREATE TABLE postcodes (
  code text COLLATE "C" PRIMARY KEY,
  lat double precision NOT NULL,
  lng double precision NOT NULL
);

-- Holds one row: the checksum of the bundled gazetteer files that were loaded last.
CREATE TABLE bundled_gazetteer (checksum text PRIMARY KEY);

-- Every searchable word, keyed by itself and by each copy with one character replaced by "?".
CREATE TABLE spelling_patterns (
  pattern text COLLATE "C" NOT NULL,
  vocabulary text COLLATE "C" NOT NULL CHECK (vocabulary IN ('places', 'practices')),
  word text COLLATE "C" NOT NULL,
  PRIMARY KEY (pattern, vocabulary, word)
);
