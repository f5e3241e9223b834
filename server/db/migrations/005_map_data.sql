-- `npm run import-map` replaces every row of these tables in one transaction. They have no foreign
-- keys, because nothing else writes them and the checks would dominate the import's time.

CREATE TABLE map_imports (
  -- Also the name of the directory that holds the routing tiles.
  id uuid PRIMARY KEY,
  file_hash text NOT NULL
);
CREATE UNIQUE INDEX map_imports_single_row ON map_imports ((true));

-- The streets and named places that a search can find.
CREATE TABLE map_features (
  id integer PRIMARY KEY,
  type text NOT NULL CHECK (type IN ('street', 'place')),
  label text NOT NULL,
  -- The main name, then translations and other spellings.
  names text[] NOT NULL,
  town text,
  -- The district, the state and the city that the town adjoins.
  area_names text[] NOT NULL,
  -- In lower case, without spaces or hyphens.
  postcodes text[] NOT NULL,
  street text,
  house_number text,
  is_prominent boolean NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL
);

CREATE TABLE search_terms (
  term text COLLATE "C" NOT NULL,
  feature_id integer NOT NULL,
  -- Lower values are preferred when a prefix matches many terms.
  priority smallint NOT NULL,
  lat real NOT NULL,
  lng real NOT NULL
);
CREATE INDEX ON search_terms (term) INCLUDE (feature_id, priority, lat, lng);

CREATE TABLE addresses (
  street_id integer NOT NULL,
  number_key text COLLATE "C" NOT NULL,
  house_number text NOT NULL,
  label text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  PRIMARY KEY (street_id, number_key)
);
CREATE INDEX ON addresses USING spgist (point(lng, lat));

CREATE TABLE roads (
  name text,
  label text,
  road_class text NOT NULL,
  polyline text NOT NULL,
  bounds box NOT NULL
);
CREATE INDEX ON roads USING gist (bounds);

CREATE TABLE public_lots (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text,
  street text,
  has_fee boolean,
  capacity integer,
  -- An encoded polyline. Empty unless the car park is mapped as one way.
  outline text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL
);
CREATE INDEX ON public_lots USING gist (point(lng, lat));
