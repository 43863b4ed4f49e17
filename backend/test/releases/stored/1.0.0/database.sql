SELECT pg_catalog.set_config('search_path', '', false);
CREATE EXTENSION IF NOT EXISTS btree_gist WITH SCHEMA public;
CREATE EXTENSION IF NOT EXISTS cube WITH SCHEMA public;
CREATE FUNCTION public.earth_position(lat double precision, lng double precision) RETURNS public.cube
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN public.cube(ARRAY[(((6371)::double precision * cosd(lat)) * cosd(lng)), (((6371)::double precision * cosd(lat)) * sind(lng)), ((6371)::double precision * sind(lat))]);
CREATE FUNCTION public.lower_anywhere(words text) RETURNS text
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN translate(lower(words), 'ÆØŒÐĐÞŁАБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯЄІЈЉЊЋЂЏҐΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩς'::text, 'æøœðđþłабвгдежзиклмнопрстуфхцчшщъыьэюяєіјљњћђџґαβγδεζηθικλμνξοπρστυφχψωσ'::text);
CREATE FUNCTION public.move_items() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
BEGIN
  UPDATE items SET area = NEW.area WHERE "storeId" = NEW.id;
  RETURN NULL;
END $$;
CREATE FUNCTION public.note_lowest_prices() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
BEGIN
  UPDATE stores SET ("lowestDayCents", "lowestWeekCents", "lowestMonthCents") = (day, week, month)
  FROM (
    SELECT min("pricePerDayCents"), min("pricePerWeekCents"), min("pricePerMonthCents") FROM items
    WHERE "storeId" = NEW."storeId" AND status = 'active') AS lowest (day, week, month)
  WHERE id = NEW."storeId"
    AND ("lowestDayCents", "lowestWeekCents", "lowestMonthCents") IS DISTINCT FROM (day, week, month);
  RETURN NULL;
END $$;
CREATE FUNCTION public.place_item() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
BEGIN
  NEW.area := (SELECT area FROM stores WHERE id = NEW."storeId");
  RETURN NEW;
END $$;
CREATE TABLE public.blocked_ranges (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "itemId" uuid NOT NULL,
    start date NOT NULL,
    "end" date NOT NULL,
    reason text NOT NULL,
    "orderId" uuid,
    provisional boolean DEFAULT false NOT NULL,
    CONSTRAINT blocked_ranges_check CHECK ((start <= "end")),
    CONSTRAINT blocked_ranges_check1 CHECK (((reason = 'owner'::text) = ("orderId" IS NULL))),
    CONSTRAINT blocked_ranges_reason_check CHECK ((reason = ANY (ARRAY['owner'::text, 'order'::text, 'trial'::text, 'turnaround'::text])))
);
CREATE TABLE public.community_totals (
    subject text NOT NULL,
    currency text NOT NULL,
    "completedRentals" integer NOT NULL,
    "savedCents" bigint NOT NULL
);
CREATE SEQUENCE public.conversation_activity
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
CREATE TABLE public.conversations (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "customerId" uuid NOT NULL,
    "providerId" uuid NOT NULL,
    "storeId" uuid NOT NULL,
    "orderId" uuid,
    "lastSeq" integer DEFAULT 0 NOT NULL,
    "lastMessageAt" timestamp with time zone,
    activity bigint,
    "customerUnread" integer DEFAULT 0 NOT NULL,
    "providerUnread" integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.damage_reports (
    id uuid NOT NULL,
    "orderId" uuid NOT NULL,
    lost boolean NOT NULL,
    note text NOT NULL,
    photos text[] NOT NULL,
    "claimCents" bigint NOT NULL,
    "awardCents" bigint,
    answer jsonb,
    withdrawn boolean NOT NULL,
    status text NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    CONSTRAINT damage_reports_check CHECK (("awardCents" <= "claimCents")),
    CONSTRAINT damage_reports_status_check CHECK ((status = ANY (ARRAY['open'::text, 'resolved'::text])))
);
CREATE TABLE public.deadlines (
    kind text NOT NULL,
    "subjectId" uuid NOT NULL,
    "dueAt" timestamp with time zone NOT NULL,
    "leasedUntil" timestamp with time zone
);
CREATE TABLE public.idempotency_keys (
    "userId" uuid NOT NULL,
    key text NOT NULL,
    fingerprint text NOT NULL,
    answer jsonb,
    "startedAt" timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.items (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "storeId" uuid NOT NULL,
    title text NOT NULL,
    description text DEFAULT ''::text NOT NULL,
    photos text[] NOT NULL,
    "pendingPhotos" integer DEFAULT 0 NOT NULL,
    category text NOT NULL,
    brand text,
    model text,
    "brandKey" text COLLATE pg_catalog."C",
    "modelKey" text COLLATE pg_catalog."C",
    "conditionGrade" text,
    "weightLimitKg" double precision,
    "ageBand" text NOT NULL,
    "oldestAgeBand" text,
    tags text[] DEFAULT '{}'::text[] NOT NULL,
    currency text NOT NULL,
    "pricePerDayCents" integer NOT NULL,
    "pricePerWeekCents" integer,
    "pricePerMonthCents" integer,
    "minDays" integer DEFAULT 1 NOT NULL,
    "turnaroundDays" integer DEFAULT 0 NOT NULL,
    "depositCents" integer DEFAULT 0 NOT NULL,
    conditions text DEFAULT ''::text NOT NULL,
    "deliveryOffered" boolean DEFAULT false NOT NULL,
    "deliveryFeeCents" integer DEFAULT 0 NOT NULL,
    "salePriceCents" integer,
    "creditDays" integer DEFAULT 7 NOT NULL,
    "newPriceCents" integer,
    "expiresOn" date,
    "safetyConfirmed" boolean DEFAULT false NOT NULL,
    "noCrashConfirmed" boolean DEFAULT false NOT NULL,
    "dueBackOn" date,
    status text DEFAULT 'active'::text NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "searchText" text GENERATED ALWAYS AS (((' '::text || "left"(regexp_replace(replace(public.lower_anywhere(regexp_replace(NORMALIZE(((((title || ' '::text) || COALESCE(brand, ''::text)) || ' '::text) || COALESCE(model, ''::text)), NFKD), '[\u0300-\u036f\ufe0f''’]'::text, ''::text, 'g'::text)), 'ß'::text, 'ss'::text), '[-–—\s,.;:!?/()"“”]+'::text, ' '::text, 'g'::text), 400)) || ' '::text)) STORED,
    area integer NOT NULL,
    CONSTRAINT "items_deliveryFeeCents_check" CHECK (("deliveryFeeCents" >= 0)),
    CONSTRAINT "items_depositCents_check" CHECK (("depositCents" >= 0)),
    CONSTRAINT "items_minDays_check" CHECK (("minDays" >= 1)),
    CONSTRAINT "items_pricePerDayCents_check" CHECK (("pricePerDayCents" > 0)),
    CONSTRAINT "items_pricePerMonthCents_check" CHECK (("pricePerMonthCents" > 0)),
    CONSTRAINT "items_pricePerWeekCents_check" CHECK (("pricePerWeekCents" > 0)),
    CONSTRAINT "items_salePriceCents_check" CHECK (("salePriceCents" > 0)),
    CONSTRAINT items_status_check CHECK ((status = ANY (ARRAY['draft'::text, 'active'::text, 'paused'::text, 'sold'::text, 'deleted'::text]))),
    CONSTRAINT "items_turnaroundDays_check" CHECK ((("turnaroundDays" >= 0) AND ("turnaroundDays" <= 7)))
);
CREATE TABLE public.listeners (
    pid integer NOT NULL
);
CREATE TABLE public.media (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "ownerId" uuid NOT NULL,
    visibility text NOT NULL,
    "viewerIds" uuid[] DEFAULT '{}'::uuid[] NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "unusedSince" timestamp with time zone,
    CONSTRAINT media_visibility_check CHECK ((visibility = ANY (ARRAY['public'::text, 'private'::text])))
);
CREATE TABLE public.messages (
    "conversationId" uuid NOT NULL,
    seq integer NOT NULL,
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "senderId" uuid NOT NULL,
    "clientId" text NOT NULL,
    text text,
    "photoUrl" text,
    "createdAt" timestamp with time zone NOT NULL
);
CREATE TABLE public.migrations (
    version bigint NOT NULL,
    name text,
    md5 text,
    run_at timestamp with time zone
);
CREATE TABLE public.notifications (
    id uuid NOT NULL,
    seq bigint NOT NULL,
    "userId" uuid NOT NULL,
    kind text NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    link jsonb,
    "readAt" timestamp with time zone,
    "createdAt" timestamp with time zone NOT NULL
);
ALTER TABLE public.notifications ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.notifications_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.order_events (
    seq bigint NOT NULL,
    "orderId" uuid NOT NULL,
    kind text NOT NULL,
    actor text NOT NULL,
    text text NOT NULL,
    note text,
    photos text[] NOT NULL,
    at timestamp with time zone NOT NULL
);
ALTER TABLE public.order_events ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.order_events_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.orders (
    id uuid NOT NULL,
    seq bigint NOT NULL,
    "customerId" uuid NOT NULL,
    "providerId" uuid NOT NULL,
    "storeId" uuid NOT NULL,
    "paymentIntentId" uuid NOT NULL,
    status text NOT NULL,
    start date NOT NULL,
    "end" date NOT NULL,
    "itemIds" uuid[] NOT NULL,
    trial boolean NOT NULL,
    lines jsonb NOT NULL,
    "storeName" text NOT NULL,
    currency text NOT NULL,
    "timeZone" text NOT NULL,
    "handoverTime" text NOT NULL,
    "deliveryFeeCents" bigint NOT NULL,
    delivery jsonb,
    "pickupWindow" text NOT NULL,
    note text NOT NULL,
    "rentalCents" bigint NOT NULL,
    "deliveryCents" bigint NOT NULL,
    "serviceFeeCents" bigint NOT NULL,
    "totalCents" bigint NOT NULL,
    "depositCents" bigint NOT NULL,
    "earningsCents" bigint NOT NULL,
    "deliveryDiscountCents" bigint NOT NULL,
    money jsonb NOT NULL,
    pending jsonb,
    "retryAt" timestamp with time zone,
    change jsonb,
    problem jsonb,
    "returnReport" jsonb,
    rejection jsonb,
    "cancelledBy" text,
    offered boolean NOT NULL,
    "overdueWaived" boolean NOT NULL,
    "returnedOn" date,
    reminded jsonb NOT NULL,
    "requestIds" text[] NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "updatedAt" timestamp with time zone NOT NULL,
    "expiresAt" timestamp with time zone NOT NULL,
    "cancelBy" timestamp with time zone NOT NULL,
    "answeredAt" timestamp with time zone,
    "returnedAt" timestamp with time zone,
    "closedAt" timestamp with time zone,
    retries integer DEFAULT 0 NOT NULL,
    CONSTRAINT orders_check CHECK ((start <= "end")),
    CONSTRAINT orders_status_check CHECK ((status = ANY (ARRAY['requested'::text, 'accepted'::text, 'active'::text, 'returned'::text, 'completed'::text, 'rejected'::text, 'expired'::text, 'cancelled'::text])))
);
ALTER TABLE public.orders ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.orders_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.payment_intents (
    id uuid NOT NULL,
    "customerId" uuid NOT NULL,
    "quoteId" text NOT NULL,
    "amountCents" bigint NOT NULL,
    currency text NOT NULL,
    card text NOT NULL,
    authorisation jsonb,
    status text DEFAULT 'open'::text NOT NULL,
    CONSTRAINT payment_intents_status_check CHECK ((status = ANY (ARRAY['open'::text, 'used'::text, 'abandoned'::text, 'released'::text])))
);
CREATE TABLE public.photo_sweep (
    id boolean DEFAULT true NOT NULL,
    "ownerId" uuid,
    "movedAt" timestamp with time zone NOT NULL,
    CONSTRAINT photo_sweep_id_check CHECK (id)
);
CREATE TABLE public.push_tokens (
    "sessionId" uuid NOT NULL,
    token text NOT NULL,
    platform text NOT NULL
);
CREATE UNLOGGED TABLE public.rate_counts (
    key text NOT NULL,
    "endsAt" timestamp with time zone NOT NULL,
    hits integer NOT NULL
);
CREATE TABLE public.reviews (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    seq bigint NOT NULL,
    "orderId" uuid NOT NULL,
    "customerId" uuid,
    "storeId" uuid NOT NULL,
    stars integer NOT NULL,
    comment text DEFAULT ''::text NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    CONSTRAINT reviews_stars_check CHECK (((stars >= 1) AND (stars <= 5)))
);
ALTER TABLE public.reviews ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.reviews_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.sandbox_accounts (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    key text NOT NULL,
    "linkToken" uuid DEFAULT gen_random_uuid() NOT NULL,
    "returnUrl" text,
    ready boolean DEFAULT false NOT NULL
);
CREATE TABLE public.sandbox_payments (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    key text NOT NULL,
    reference text NOT NULL,
    "customerId" text NOT NULL,
    card text NOT NULL,
    kind text NOT NULL,
    currency text NOT NULL,
    declined boolean NOT NULL,
    "heldCents" bigint NOT NULL,
    "chargedCents" bigint NOT NULL,
    "refundedCents" bigint DEFAULT 0 NOT NULL,
    "appliedKeys" text[] DEFAULT '{}'::text[] NOT NULL,
    "expiresAt" timestamp with time zone NOT NULL,
    CONSTRAINT "sandbox_payments_heldCents_check" CHECK (("heldCents" >= 0))
);
CREATE TABLE public.sandbox_payouts (
    key text NOT NULL,
    reference text NOT NULL,
    "accountId" uuid NOT NULL,
    "amountCents" bigint NOT NULL,
    currency text NOT NULL
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "userId" uuid NOT NULL,
    "expiresAt" timestamp with time zone NOT NULL
);
CREATE TABLE public.stored_values (
    name text NOT NULL,
    value text NOT NULL
);
CREATE TABLE public.stores (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "ownerId" uuid NOT NULL,
    name text NOT NULL,
    bio text DEFAULT ''::text NOT NULL,
    "depositPolicy" text DEFAULT ''::text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    address text NOT NULL,
    "publicLat" double precision NOT NULL,
    "publicLng" double precision NOT NULL,
    city text NOT NULL,
    country text NOT NULL,
    currency text NOT NULL,
    "timeZone" text NOT NULL,
    "noticeDays" integer DEFAULT 0 NOT NULL,
    "handoverTime" text DEFAULT '09:00'::text NOT NULL,
    "deliveryRadiusKm" integer DEFAULT 10 NOT NULL,
    away jsonb DEFAULT '[]'::jsonb NOT NULL,
    "payoutAccountId" text,
    status text DEFAULT 'draft'::text NOT NULL,
    "ratingAvg" double precision DEFAULT 0 NOT NULL,
    "ratingCount" integer DEFAULT 0 NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "earthPosition" public.cube GENERATED ALWAYS AS (public.earth_position("publicLat", "publicLng")) STORED,
    area integer GENERATED ALWAYS AS (((round(("publicLat" * (10)::double precision)) * (10000)::double precision) + round(("publicLng" * (10)::double precision)))) STORED NOT NULL,
    "lowestDayCents" integer,
    "lowestWeekCents" integer,
    "lowestMonthCents" integer,
    CONSTRAINT stores_status_check CHECK ((status = ANY (ARRAY['draft'::text, 'active'::text, 'paused'::text, 'deleted'::text])))
);
CREATE TABLE public.trial_candidates (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    seq bigint NOT NULL,
    "trialId" uuid NOT NULL,
    "orderId" uuid NOT NULL,
    "itemId" uuid NOT NULL,
    decision text,
    "askedForEnd" date
);
ALTER TABLE public.trial_candidates ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.trial_candidates_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.trial_entries (
    "candidateId" uuid NOT NULL,
    id uuid NOT NULL,
    seq bigint NOT NULL,
    "criterionId" uuid,
    score integer,
    note text NOT NULL,
    photos text[] NOT NULL,
    "writtenAt" timestamp with time zone NOT NULL,
    CONSTRAINT trial_entries_score_check CHECK (((score >= 1) AND (score <= 5)))
);
ALTER TABLE public.trial_entries ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.trial_entries_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.trials (
    id uuid NOT NULL,
    seq bigint NOT NULL,
    "customerId" uuid NOT NULL,
    category text NOT NULL,
    question text NOT NULL,
    criteria jsonb NOT NULL,
    outcome text,
    "createdAt" timestamp with time zone NOT NULL
);
ALTER TABLE public.trials ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.trials_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "googleSub" text,
    "sandboxName" text,
    "displayName" text NOT NULL,
    "photoUrl" text,
    city text DEFAULT ''::text NOT NULL,
    home jsonb,
    "pushEnabled" boolean DEFAULT true NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "deletedAt" timestamp with time zone
);
CREATE TABLE public.verdicts (
    "brandKey" text NOT NULL,
    "modelKey" text NOT NULL,
    "customerId" uuid NOT NULL,
    "wouldBuy" boolean NOT NULL,
    "ageBand" text NOT NULL,
    "sharedAt" timestamp with time zone NOT NULL
);
INSERT INTO public.blocked_ranges VALUES ('e8e7edf0-7fcf-4537-8d44-69cf3ed12816', '01a2ea8c-75d9-728c-8bf5-d13a980acaed', '2027-01-11', '2027-01-13', 'order', '01a2ea8c-75f2-76ec-b00f-461231457199', false);
INSERT INTO public.blocked_ranges VALUES ('2f64f018-b9a8-4d42-bdb2-672bb00a8b3f', '01a2ea8c-760a-7741-a064-ffdbffd69261', '2027-01-06', '2027-01-08', 'order', '01a2ea8c-7625-7222-9f62-962824a2acbd', false);
INSERT INTO public.blocked_ranges VALUES ('2cf561ba-8963-4b6e-9461-b2ab61713f81', '01a2ea8c-75b2-719c-bd87-83a7fd6140a8', '2027-02-15', '2027-02-17', 'owner', NULL, false);
INSERT INTO public.community_totals VALUES ('b147b23a-d834-437c-b60b-96a3a61e6f5b', 'EUR', 1, 21440);
INSERT INTO public.community_totals VALUES ('DE/Berlin', 'EUR', 1, 21440);
INSERT INTO public.conversations VALUES ('54e33e7d-aff0-4fa1-b0d4-be15c5b6b33f', 'b147b23a-d834-437c-b60b-96a3a61e6f5b', '623308c8-125e-4a36-893a-c1530ba86c96', '01a2ea8c-729a-745e-a13d-cffd0a165fc1', '01a2ea8c-74ea-737e-8ac4-d7c2d7839e67', 2, '2027-01-06 11:30:02.56+00', 2, 0, 2);
INSERT INTO public.damage_reports VALUES ('01a2ea8c-769c-7000-8162-e7bede23be3e', '01a2ea8c-766c-70a0-9ec4-85261c26b134', false, 'A torn seam.', '{}', 500, NULL, NULL, false, 'open', '2027-01-06 11:30:02.56+00');
INSERT INTO public.deadlines VALUES ('trial_decision', '01a2ea8c-74ea-737e-8ac4-d7c2d7839e67', '2027-01-11 08:00:00+00', NULL);
INSERT INTO public.deadlines VALUES ('order', '01a2ea8c-75cf-74ce-bb86-6359767fa796', '2027-01-07 08:30:02.56+00', NULL);
INSERT INTO public.deadlines VALUES ('order', '01a2ea8c-75f2-76ec-b00f-461231457199', '2027-01-10 08:00:00+00', NULL);
INSERT INTO public.deadlines VALUES ('order', '01a2ea8c-7625-7222-9f62-962824a2acbd', '2027-01-07 08:00:00+00', NULL);
INSERT INTO public.deadlines VALUES ('order', '01a2ea8c-766c-70a0-9ec4-85261c26b134', '2027-01-12 11:30:02.56+00', NULL);
INSERT INTO public.idempotency_keys VALUES ('b147b23a-d834-437c-b60b-96a3a61e6f5b', 'sample', 'bed27c02b0ee582aa6019c03925a2e1c6d8dd000a3d950242e95c3d6ce6fe676', '{"body": {"id": "cac963d8-c1f0-5ee1-bf76-3683ec4b9b41", "stars": 4, "comment": "Schön 🧸", "orderId": "01a2ea8c-74ea-737e-8ac4-d7c2d7839e67", "storeId": "01a2ea8c-729a-745e-a13d-cffd0a165fc1", "createdAt": "2027-01-06T11:30:02.560Z", "customerId": "b147b23a-d834-437c-b60b-96a3a61e6f5b"}}', '2027-01-06 10:30:03.424938+00');
INSERT INTO public.items VALUES ('01a2ea8c-74aa-7789-acff-4c776f2b6dc5', '01a2ea8c-729a-745e-a13d-cffd0a165fc1', 'City stroller', 'Folds into its own bag.', '{/media/58455fcd-b731-4b2a-921a-027ba0df7343}', 0, 'stroller', 'Sample', 'One', 'sample', 'one', NULL, NULL, '0-6m', NULL, '{mobility}', 'EUR', 800, NULL, NULL, 1, 0, 5000, 'Please wash the sheet.', false, 0, 30000, 7, 52000, NULL, true, false, NULL, 'sold', '2027-01-06 11:30:02.56+00', DEFAULT, 5250134);
INSERT INTO public.items VALUES ('01a2ea8c-75b2-719c-bd87-83a7fd6140a8', '01a2ea8c-729a-745e-a13d-cffd0a165fc1', 'Travel cot', 'Folds into its own bag.', '{/media/58455fcd-b731-4b2a-921a-027ba0df7343}', 0, 'cot', NULL, NULL, NULL, NULL, NULL, NULL, '0-6m', NULL, '{sleep,travel}', 'EUR', 500, NULL, NULL, 1, 0, 2000, 'Please wash the sheet.', false, 0, NULL, 7, NULL, NULL, true, false, NULL, 'active', '2027-01-06 11:30:02.56+00', DEFAULT, 5250134);
INSERT INTO public.items VALUES ('01a2ea8c-75d9-728c-8bf5-d13a980acaed', '01a2ea8c-729a-745e-a13d-cffd0a165fc1', 'Travel cot', 'Folds into its own bag.', '{/media/58455fcd-b731-4b2a-921a-027ba0df7343}', 0, 'cot', NULL, NULL, NULL, NULL, NULL, NULL, '0-6m', NULL, '{sleep,travel}', 'EUR', 500, NULL, NULL, 1, 0, 2000, 'Please wash the sheet.', false, 0, NULL, 7, NULL, NULL, true, false, NULL, 'active', '2027-01-06 11:30:02.56+00', DEFAULT, 5250134);
INSERT INTO public.items VALUES ('01a2ea8c-760a-7741-a064-ffdbffd69261', '01a2ea8c-729a-745e-a13d-cffd0a165fc1', 'Travel cot', 'Folds into its own bag.', '{/media/58455fcd-b731-4b2a-921a-027ba0df7343}', 0, 'cot', NULL, NULL, NULL, NULL, NULL, NULL, '0-6m', NULL, '{sleep,travel}', 'EUR', 500, NULL, NULL, 1, 0, 2000, 'Please wash the sheet.', false, 0, NULL, 7, NULL, NULL, true, false, '2027-01-08', 'active', '2027-01-06 11:30:02.56+00', DEFAULT, 5250134);
INSERT INTO public.items VALUES ('01a2ea8c-7655-73c8-b33c-9d3904759a04', '01a2ea8c-729a-745e-a13d-cffd0a165fc1', 'Travel cot', 'Folds into its own bag.', '{/media/58455fcd-b731-4b2a-921a-027ba0df7343}', 0, 'cot', NULL, NULL, NULL, NULL, NULL, NULL, '0-6m', NULL, '{sleep,travel}', 'EUR', 500, NULL, NULL, 1, 0, 2000, 'Please wash the sheet.', false, 0, NULL, 7, NULL, NULL, true, false, NULL, 'active', '2027-01-06 11:30:02.56+00', DEFAULT, 5250134);
INSERT INTO public.listeners VALUES (30029);
INSERT INTO public.media VALUES ('58455fcd-b731-4b2a-921a-027ba0df7343', '623308c8-125e-4a36-893a-c1530ba86c96', 'public', '{}', '2027-01-06 11:30:02.56+00', NULL);
INSERT INTO public.media VALUES ('427c48ab-68ab-4f55-8bea-149864dba8f7', 'b147b23a-d834-437c-b60b-96a3a61e6f5b', 'private', '{623308c8-125e-4a36-893a-c1530ba86c96}', '2027-01-06 11:30:02.56+00', NULL);
INSERT INTO public.messages VALUES ('54e33e7d-aff0-4fa1-b0d4-be15c5b6b33f', 1, '305cc7e3-cd90-4944-abc9-4a709172b40d', 'b147b23a-d834-437c-b60b-96a3a61e6f5b', 'b1c71e86-73ab-4c74-83ac-5653884e7fd3', 'Two lines
and a '' quote', NULL, '2027-01-06 11:30:02.56+00');
INSERT INTO public.messages VALUES ('54e33e7d-aff0-4fa1-b0d4-be15c5b6b33f', 2, '87de0a50-21af-4006-a440-8c481cf60e55', 'b147b23a-d834-437c-b60b-96a3a61e6f5b', '8c0d5f2f-906d-40f3-b880-622c878580fd', NULL, '/media/427c48ab-68ab-4f55-8bea-149864dba8f7', '2027-01-06 11:30:02.56+00');
INSERT INTO public.migrations VALUES (0, NULL, NULL, NULL);
INSERT INTO public.migrations VALUES (1, 'common', '0e64bc02e092a9f545781141855336e3', '2027-01-06 10:30:02.14+00');
INSERT INTO public.migrations VALUES (2, 'users', '5ebc8a94f26e79337e0bc76cab53a9f6', '2027-01-06 10:30:02.144+00');
INSERT INTO public.migrations VALUES (3, 'auth-media', '57458bfebdac2dca2fd80afbcfa2236f', '2027-01-06 10:30:02.152+00');
INSERT INTO public.migrations VALUES (4, 'notifications', '4c7c14c3f4979832d19b8cf2583921bc', '2027-01-06 10:30:02.16+00');
INSERT INTO public.migrations VALUES (5, 'stores', 'ba2bb0a2e6bb0651378eceae4289b1ee', '2027-01-06 10:30:02.165+00');
INSERT INTO public.migrations VALUES (6, 'items', 'c1851ffa3e794bb585e9f0593e903fab', '2027-01-06 10:30:02.171+00');
INSERT INTO public.migrations VALUES (7, 'availability', '914457dbc88bae6fd04ca7646ac08f60', '2027-01-06 10:30:02.177+00');
INSERT INTO public.migrations VALUES (8, 'search', '001c24923b9bd5d226f1bb9a2cff8d6f', '2027-01-06 10:30:02.187+00');
INSERT INTO public.migrations VALUES (9, 'payments', '8a8ac3b334a925ca45576233e9c34617', '2027-01-06 10:30:02.191+00');
INSERT INTO public.migrations VALUES (10, 'orders', '9387c18663c47623025c99a2c20cf078', '2027-01-06 10:30:02.206+00');
INSERT INTO public.migrations VALUES (11, 'trials', '931e93e1f8a59dd6dbbf7b01c744710c', '2027-01-06 10:30:02.219+00');
INSERT INTO public.migrations VALUES (12, 'reviews', 'd5694e5314b8e38fd7b70bee31f0c3b4', '2027-01-06 10:30:02.226+00');
INSERT INTO public.migrations VALUES (13, 'chat', 'e42ed29faafa46a9bdc8cb7a618458b7', '2027-01-06 10:30:02.234+00');
INSERT INTO public.migrations VALUES (14, 'sandbox', 'a3e0fe9e0c6edf298819d26e7102769e', '2027-01-06 10:30:02.242+00');
INSERT INTO public.migrations VALUES (15, 'listeners', 'fa8b7638bf764c71a1d2152fa4c051ea', '2027-01-06 10:30:02.244+00');
INSERT INTO public.migrations VALUES (16, 'orders-by-due-day', 'cc506fe3a6e67c648f6fc88afaca6736', '2027-01-06 10:30:02.248+00');
INSERT INTO public.migrations VALUES (17, 'search-areas', '3d16ed6d82031e9c374027ee3775fb69', '2027-01-06 10:30:02.255+00');
INSERT INTO public.migrations VALUES (18, 'photo-sweep', '81ccdc922c5fef194501253ba5ef97a3', '2027-01-06 10:30:02.258+00');
INSERT INTO public.migrations VALUES (19, 'lowest-prices', '839c895d1280241f7678bfd5fead9523', '2027-01-06 10:30:02.261+00');
INSERT INTO public.migrations VALUES (20, 'payment-retries', '268f0dc7285621e35811f501da35172b', '2027-01-06 10:30:02.262+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2ea8c-74f5-70bb-91d1-fd7625225984', 1, '623308c8-125e-4a36-893a-c1530ba86c96', 'order_request', 'New trial request', 'City stroller, 6 Jan – 12 Jan. You would earn €56.00.', '{"id": "01a2ea8c-74ea-737e-8ac4-d7c2d7839e67", "type": "order"}', NULL, '2027-01-06 11:30:02.56+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2ea8c-7533-733b-b672-3f53d5ad78b4', 2, 'b147b23a-d834-437c-b60b-96a3a61e6f5b', 'order_accept', 'Request accepted', 'City stroller, 6 Jan – 12 Jan. The provider accepted the request, and €61.60 was charged.', '{"id": "01a2ea8c-74ea-737e-8ac4-d7c2d7839e67", "type": "order"}', NULL, '2027-01-06 11:30:02.56+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2ea8c-7546-77db-8e6b-bbf6ff03be6d', 3, 'b147b23a-d834-437c-b60b-96a3a61e6f5b', 'order_handover', 'Gear handed over', 'City stroller, 6 Jan – 12 Jan. The provider handed the gear over.', '{"id": "01a2ea8c-74ea-737e-8ac4-d7c2d7839e67", "type": "order"}', NULL, '2027-01-06 11:30:02.56+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2ea8c-757a-774e-aaf1-f30535d75ffc', 4, '623308c8-125e-4a36-893a-c1530ba86c96', 'order_keep', 'Sold', 'City stroller, 6 Jan – 12 Jan. The family kept City stroller for €244.00, after €56.00 of rent counted toward it.', '{"id": "01a2ea8c-74ea-737e-8ac4-d7c2d7839e67", "type": "order"}', NULL, '2027-01-06 11:30:02.56+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2ea8c-75aa-7283-b50f-bad7873ac35b', 5, '623308c8-125e-4a36-893a-c1530ba86c96', 'review', 'A new review', 'A family gave City stroller 4 of 5 stars.', '{"id": "01a2ea8c-74ea-737e-8ac4-d7c2d7839e67", "type": "order"}', NULL, '2027-01-06 11:30:02.56+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2ea8c-75cf-74ce-bb86-658121b4f3cc', 6, '623308c8-125e-4a36-893a-c1530ba86c96', 'order_request', 'New request', 'Travel cot, 11 Jan – 13 Jan. You would earn €15.00.', '{"id": "01a2ea8c-75cf-74ce-bb86-6359767fa796", "type": "order"}', NULL, '2027-01-06 11:30:02.56+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2ea8c-75f3-732d-8b15-ddf1cdff2503', 7, '623308c8-125e-4a36-893a-c1530ba86c96', 'order_request', 'New request', 'Travel cot, 11 Jan – 13 Jan. You would earn €15.00.', '{"id": "01a2ea8c-75f2-76ec-b00f-461231457199", "type": "order"}', NULL, '2027-01-06 11:30:02.56+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2ea8c-7602-701d-b3d0-ff360dc50dd8', 8, 'b147b23a-d834-437c-b60b-96a3a61e6f5b', 'order_accept', 'Request accepted', 'Travel cot, 11 Jan – 13 Jan. The provider accepted the request, and €16.50 was charged.', '{"id": "01a2ea8c-75f2-76ec-b00f-461231457199", "type": "order"}', NULL, '2027-01-06 11:30:02.56+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2ea8c-7626-725a-bd2e-b3e8a3cab833', 9, '623308c8-125e-4a36-893a-c1530ba86c96', 'order_request', 'New request', 'Travel cot, 6 Jan – 8 Jan. You would earn €15.00.', '{"id": "01a2ea8c-7625-7222-9f62-962824a2acbd", "type": "order"}', NULL, '2027-01-06 11:30:02.56+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2ea8c-763c-768e-b192-df87d9cc120b', 10, 'b147b23a-d834-437c-b60b-96a3a61e6f5b', 'order_accept', 'Request accepted', 'Travel cot, 6 Jan – 8 Jan. The provider accepted the request, and €16.50 was charged.', '{"id": "01a2ea8c-7625-7222-9f62-962824a2acbd", "type": "order"}', NULL, '2027-01-06 11:30:02.56+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2ea8c-7649-779d-b906-989516b6e48a', 11, 'b147b23a-d834-437c-b60b-96a3a61e6f5b', 'order_handover', 'Gear handed over', 'Travel cot, 6 Jan – 8 Jan. The provider handed the gear over.', '{"id": "01a2ea8c-7625-7222-9f62-962824a2acbd", "type": "order"}', NULL, '2027-01-06 11:30:02.56+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2ea8c-766d-742c-a4d8-67ebf1b6e7e0', 12, '623308c8-125e-4a36-893a-c1530ba86c96', 'order_request', 'New request', 'Travel cot, 6 Jan – 8 Jan. You would earn €15.00.', '{"id": "01a2ea8c-766c-70a0-9ec4-85261c26b134", "type": "order"}', NULL, '2027-01-06 11:30:02.56+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2ea8c-767e-7349-a192-516b5dcb022d', 13, 'b147b23a-d834-437c-b60b-96a3a61e6f5b', 'order_accept', 'Request accepted', 'Travel cot, 6 Jan – 8 Jan. The provider accepted the request, and €16.50 was charged.', '{"id": "01a2ea8c-766c-70a0-9ec4-85261c26b134", "type": "order"}', NULL, '2027-01-06 11:30:02.56+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2ea8c-7688-7364-b7aa-fc0c4eadce9a', 14, 'b147b23a-d834-437c-b60b-96a3a61e6f5b', 'order_handover', 'Gear handed over', 'Travel cot, 6 Jan – 8 Jan. The provider handed the gear over.', '{"id": "01a2ea8c-766c-70a0-9ec4-85261c26b134", "type": "order"}', NULL, '2027-01-06 11:30:02.56+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2ea8c-7694-73c7-9748-ccd763ced543', 15, 'b147b23a-d834-437c-b60b-96a3a61e6f5b', 'order_return', 'Gear returned', 'Travel cot, 6 Jan – 8 Jan. The provider has the gear back.', '{"id": "01a2ea8c-766c-70a0-9ec4-85261c26b134", "type": "order"}', NULL, '2027-01-06 11:30:02.56+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2ea8c-769f-760b-8df0-94fac8f6373f', 16, 'b147b23a-d834-437c-b60b-96a3a61e6f5b', 'order_damage', 'Damage reported', 'Travel cot, 6 Jan – 8 Jan. The provider reported damage and claims €5.00 of the deposit. Support will decide.', '{"id": "01a2ea8c-766c-70a0-9ec4-85261c26b134", "type": "order"}', NULL, '2027-01-06 11:30:02.56+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (1, '01a2ea8c-74ea-737e-8ac4-d7c2d7839e67', 'request', 'customer', 'The family sent the request, and €61.60 was authorised.', NULL, '{}', '2027-01-06 11:30:02.56+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (2, '01a2ea8c-74ea-737e-8ac4-d7c2d7839e67', 'accept', 'provider', 'The provider accepted the request, and €61.60 was charged.', NULL, '{}', '2027-01-06 11:30:02.56+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (3, '01a2ea8c-74ea-737e-8ac4-d7c2d7839e67', 'handover', 'provider', 'The provider handed the gear over.', NULL, '{}', '2027-01-06 11:30:02.56+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (4, '01a2ea8c-74ea-737e-8ac4-d7c2d7839e67', 'keep', 'customer', 'The family kept City stroller for €244.00, after €56.00 of rent counted toward it.', NULL, '{}', '2027-01-06 11:30:02.56+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (5, '01a2ea8c-75cf-74ce-bb86-6359767fa796', 'request', 'customer', 'The family sent the request, and €16.50 was authorised.', NULL, '{}', '2027-01-06 11:30:02.56+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (6, '01a2ea8c-75f2-76ec-b00f-461231457199', 'request', 'customer', 'The family sent the request, and €16.50 was authorised.', NULL, '{}', '2027-01-06 11:30:02.56+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (7, '01a2ea8c-75f2-76ec-b00f-461231457199', 'accept', 'provider', 'The provider accepted the request, and €16.50 was charged.', NULL, '{}', '2027-01-06 11:30:02.56+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (8, '01a2ea8c-7625-7222-9f62-962824a2acbd', 'request', 'customer', 'The family sent the request, and €16.50 was authorised.', NULL, '{}', '2027-01-06 11:30:02.56+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (9, '01a2ea8c-7625-7222-9f62-962824a2acbd', 'accept', 'provider', 'The provider accepted the request, and €16.50 was charged.', NULL, '{}', '2027-01-06 11:30:02.56+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (10, '01a2ea8c-7625-7222-9f62-962824a2acbd', 'handover', 'provider', 'The provider handed the gear over.', NULL, '{}', '2027-01-06 11:30:02.56+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (11, '01a2ea8c-766c-70a0-9ec4-85261c26b134', 'request', 'customer', 'The family sent the request, and €16.50 was authorised.', NULL, '{}', '2027-01-06 11:30:02.56+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (12, '01a2ea8c-766c-70a0-9ec4-85261c26b134', 'accept', 'provider', 'The provider accepted the request, and €16.50 was charged.', NULL, '{}', '2027-01-06 11:30:02.56+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (13, '01a2ea8c-766c-70a0-9ec4-85261c26b134', 'handover', 'provider', 'The provider handed the gear over.', NULL, '{}', '2027-01-06 11:30:02.56+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (14, '01a2ea8c-766c-70a0-9ec4-85261c26b134', 'return', 'provider', 'The provider has the gear back.', NULL, '{}', '2027-01-06 11:30:02.56+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (15, '01a2ea8c-766c-70a0-9ec4-85261c26b134', 'damage', 'provider', 'The provider reported damage and claims €5.00 of the deposit. Support will decide.', 'A torn seam.', '{}', '2027-01-06 11:30:02.56+00');
INSERT INTO public.orders OVERRIDING SYSTEM VALUE VALUES ('01a2ea8c-74ea-737e-8ac4-d7c2d7839e67', 1, 'b147b23a-d834-437c-b60b-96a3a61e6f5b', '623308c8-125e-4a36-893a-c1530ba86c96', '01a2ea8c-729a-745e-a13d-cffd0a165fc1', '01a2ea8c-74d0-725b-9328-151b42ca0f3d', 'completed', '2027-01-06', '2027-01-12', '{01a2ea8c-74aa-7789-acff-4c776f2b6dc5}', true, '[{"kept": {"at": "2027-01-06T11:30:02.560Z", "keepCents": 24400, "chargeCents": 24400, "creditCents": 5600, "refundCents": 0, "depositCents": 5000, "overdueCents": 0, "salePriceCents": 30000, "overdueRentCents": 0, "retainedRentCents": 5600}, "brand": "Sample", "model": "One", "title": "City stroller", "itemId": "01a2ea8c-74aa-7789-acff-4c776f2b6dc5", "passed": false, "minDays": 1, "category": "stroller", "photoUrl": "/media/58455fcd-b731-4b2a-921a-027ba0df7343", "reserved": false, "rentCents": 5600, "conditions": "Please wash the sheet.", "creditDays": 7, "depositCents": 5000, "overdueCents": 0, "discountCents": 0, "newPriceCents": 52000, "salePriceCents": 30000, "turnaroundDays": 0, "deliveryFeeCents": 0, "pricePerDayCents": 800, "pricePerWeekCents": null, "pricePerMonthCents": null}]', 'Little Lenders', 'EUR', 'Europe/Berlin', '09:00', 0, NULL, 'any', '', 5600, 0, 560, 6160, 0, 30000, 0, '{"card": "card_ok", "hold": null, "charges": [{"id": "fe3f37f7-1bb8-4135-a15d-95a360c6b594", "cents": 6160, "refundedCents": 0}, {"id": "c63278e0-e3cc-4f4b-bc5a-f2f29e8f79fd", "cents": 24400, "refundedCents": 0}], "owedSteps": [], "stepCount": 5, "cardNeeded": false, "paidOutCents": 30000, "authorisation": null, "depositReleased": false, "payoutAccountId": "e0e704dd-992e-4200-be7f-753265ba8ef8"}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, NULL, '{}', '{01a2ea8c-751d-71f8-a1dc-603fda634870,01a2ea8c-7541-7508-8579-176d97ea3062,01a2ea8c-7567-72d9-81bb-3683a24b5316}', '2027-01-06 11:30:02.56+00', '2027-01-06 11:30:02.56+00', '2027-01-06 13:30:02.56+00', '2027-01-04 08:00:00+00', '2027-01-06 11:30:02.56+00', NULL, '2027-01-06 11:30:02.56+00', 0);
INSERT INTO public.orders OVERRIDING SYSTEM VALUE VALUES ('01a2ea8c-75cf-74ce-bb86-6359767fa796', 2, 'b147b23a-d834-437c-b60b-96a3a61e6f5b', '623308c8-125e-4a36-893a-c1530ba86c96', '01a2ea8c-729a-745e-a13d-cffd0a165fc1', '01a2ea8c-75c1-744d-8c05-4743d46eade1', 'requested', '2027-01-11', '2027-01-13', '{01a2ea8c-75b2-719c-bd87-83a7fd6140a8}', false, '[{"kept": null, "brand": null, "model": null, "title": "Travel cot", "itemId": "01a2ea8c-75b2-719c-bd87-83a7fd6140a8", "passed": false, "minDays": 1, "category": "cot", "photoUrl": "/media/58455fcd-b731-4b2a-921a-027ba0df7343", "reserved": false, "rentCents": 1500, "conditions": "Please wash the sheet.", "creditDays": 7, "depositCents": 2000, "overdueCents": 0, "discountCents": 0, "newPriceCents": null, "salePriceCents": null, "turnaroundDays": 0, "deliveryFeeCents": 0, "pricePerDayCents": 500, "pricePerWeekCents": null, "pricePerMonthCents": null}]', 'Little Lenders', 'EUR', 'Europe/Berlin', '09:00', 0, NULL, 'any', '', 1500, 0, 150, 1650, 2000, 1500, 0, '{"card": "card_ok", "hold": null, "charges": [], "owedSteps": [], "stepCount": 0, "cardNeeded": false, "paidOutCents": 0, "authorisation": {"id": "8009447d-c486-4840-882c-d267fa775e64", "cents": 1650}, "depositReleased": false, "payoutAccountId": "e0e704dd-992e-4200-be7f-753265ba8ef8"}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, NULL, '{}', '{}', '2027-01-06 11:30:02.56+00', '2027-01-06 11:30:02.56+00', '2027-01-07 11:30:02.56+00', '2027-01-09 08:00:00+00', NULL, NULL, NULL, 0);
INSERT INTO public.orders OVERRIDING SYSTEM VALUE VALUES ('01a2ea8c-75f2-76ec-b00f-461231457199', 3, 'b147b23a-d834-437c-b60b-96a3a61e6f5b', '623308c8-125e-4a36-893a-c1530ba86c96', '01a2ea8c-729a-745e-a13d-cffd0a165fc1', '01a2ea8c-75e7-773c-8b56-f29693475ba4', 'accepted', '2027-01-11', '2027-01-13', '{01a2ea8c-75d9-728c-8bf5-d13a980acaed}', false, '[{"kept": null, "brand": null, "model": null, "title": "Travel cot", "itemId": "01a2ea8c-75d9-728c-8bf5-d13a980acaed", "passed": false, "minDays": 1, "category": "cot", "photoUrl": "/media/58455fcd-b731-4b2a-921a-027ba0df7343", "reserved": false, "rentCents": 1500, "conditions": "Please wash the sheet.", "creditDays": 7, "depositCents": 2000, "overdueCents": 0, "discountCents": 0, "newPriceCents": null, "salePriceCents": null, "turnaroundDays": 0, "deliveryFeeCents": 0, "pricePerDayCents": 500, "pricePerWeekCents": null, "pricePerMonthCents": null}]', 'Little Lenders', 'EUR', 'Europe/Berlin', '09:00', 0, NULL, 'any', '', 1500, 0, 150, 1650, 2000, 1500, 0, '{"card": "card_ok", "hold": {"id": "9e2f2a52-c1af-406c-b451-67a7f0126ba8", "cents": 2000, "expiresAt": "2027-01-13T11:30:02.560Z"}, "charges": [{"id": "c4f73435-2257-4cd5-a64b-07e0701d2141", "cents": 1650, "refundedCents": 0}], "owedSteps": [], "stepCount": 2, "cardNeeded": false, "paidOutCents": 0, "authorisation": null, "depositReleased": false, "payoutAccountId": "e0e704dd-992e-4200-be7f-753265ba8ef8"}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, NULL, '{}', '{01a2ea8c-75fa-71f7-be4d-0343107a67ce}', '2027-01-06 11:30:02.56+00', '2027-01-06 11:30:02.56+00', '2027-01-07 11:30:02.56+00', '2027-01-09 08:00:00+00', '2027-01-06 11:30:02.56+00', NULL, NULL, 0);
INSERT INTO public.orders OVERRIDING SYSTEM VALUE VALUES ('01a2ea8c-7625-7222-9f62-962824a2acbd', 4, 'b147b23a-d834-437c-b60b-96a3a61e6f5b', '623308c8-125e-4a36-893a-c1530ba86c96', '01a2ea8c-729a-745e-a13d-cffd0a165fc1', '01a2ea8c-7618-7193-97a2-01af2faa7f23', 'active', '2027-01-06', '2027-01-08', '{01a2ea8c-760a-7741-a064-ffdbffd69261}', false, '[{"kept": null, "brand": null, "model": null, "title": "Travel cot", "itemId": "01a2ea8c-760a-7741-a064-ffdbffd69261", "passed": false, "minDays": 1, "category": "cot", "photoUrl": "/media/58455fcd-b731-4b2a-921a-027ba0df7343", "reserved": false, "rentCents": 1500, "conditions": "Please wash the sheet.", "creditDays": 7, "depositCents": 2000, "overdueCents": 0, "discountCents": 0, "newPriceCents": null, "salePriceCents": null, "turnaroundDays": 0, "deliveryFeeCents": 0, "pricePerDayCents": 500, "pricePerWeekCents": null, "pricePerMonthCents": null}]', 'Little Lenders', 'EUR', 'Europe/Berlin', '09:00', 0, NULL, 'any', '', 1500, 0, 150, 1650, 2000, 1500, 0, '{"card": "card_ok", "hold": {"id": "c15012f3-ff56-46c1-9f7b-9375f9076b0f", "cents": 2000, "expiresAt": "2027-01-13T11:30:02.560Z"}, "charges": [{"id": "c14fec86-6b76-4dd2-8312-7e182438c724", "cents": 1650, "refundedCents": 0}], "owedSteps": [], "stepCount": 2, "cardNeeded": false, "paidOutCents": 0, "authorisation": null, "depositReleased": false, "payoutAccountId": "e0e704dd-992e-4200-be7f-753265ba8ef8"}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, NULL, '{}', '{01a2ea8c-7631-72ce-9bcf-86b5fa89b2c7,01a2ea8c-7645-7086-8ed9-178df3ef040c}', '2027-01-06 11:30:02.56+00', '2027-01-06 11:30:02.56+00', '2027-01-06 13:30:02.56+00', '2027-01-04 08:00:00+00', '2027-01-06 11:30:02.56+00', NULL, NULL, 0);
INSERT INTO public.orders OVERRIDING SYSTEM VALUE VALUES ('01a2ea8c-766c-70a0-9ec4-85261c26b134', 5, 'b147b23a-d834-437c-b60b-96a3a61e6f5b', '623308c8-125e-4a36-893a-c1530ba86c96', '01a2ea8c-729a-745e-a13d-cffd0a165fc1', '01a2ea8c-7660-7315-8112-ef23b8a47cf9', 'returned', '2027-01-06', '2027-01-08', '{01a2ea8c-7655-73c8-b33c-9d3904759a04}', false, '[{"kept": null, "brand": null, "model": null, "title": "Travel cot", "itemId": "01a2ea8c-7655-73c8-b33c-9d3904759a04", "passed": false, "minDays": 1, "category": "cot", "photoUrl": "/media/58455fcd-b731-4b2a-921a-027ba0df7343", "reserved": false, "rentCents": 1500, "conditions": "Please wash the sheet.", "creditDays": 7, "depositCents": 2000, "overdueCents": 0, "discountCents": 0, "newPriceCents": null, "salePriceCents": null, "turnaroundDays": 0, "deliveryFeeCents": 0, "pricePerDayCents": 500, "pricePerWeekCents": null, "pricePerMonthCents": null}]', 'Little Lenders', 'EUR', 'Europe/Berlin', '09:00', 0, NULL, 'any', '', 1500, 0, 150, 1650, 2000, 1500, 0, '{"card": "card_ok", "hold": {"id": "2ae4e0b9-6d16-4ba8-9315-837eeefffe42", "cents": 2000, "expiresAt": "2027-01-13T11:30:02.560Z"}, "charges": [{"id": "33b2cdda-7a9f-4606-a479-fde7a0523ae8", "cents": 1650, "refundedCents": 0}], "owedSteps": [], "stepCount": 2, "cardNeeded": false, "paidOutCents": 0, "authorisation": null, "depositReleased": false, "payoutAccountId": "e0e704dd-992e-4200-be7f-753265ba8ef8"}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, '2027-01-06', '{}', '{01a2ea8c-7674-771e-acd9-f2eae6650e61,01a2ea8c-7685-743d-825b-e72d0a73f93b,01a2ea8c-7691-738c-ba7f-9c8f2ec4dead,01a2ea8c-769c-7000-8162-e7bede23be3e}', '2027-01-06 11:30:02.56+00', '2027-01-06 11:30:02.56+00', '2027-01-06 13:30:02.56+00', '2027-01-04 08:00:00+00', '2027-01-06 11:30:02.56+00', '2027-01-06 11:30:02.56+00', NULL, 0);
INSERT INTO public.payment_intents VALUES ('01a2ea8c-74d0-725b-9328-151b42ca0f3d', 'b147b23a-d834-437c-b60b-96a3a61e6f5b', '7bdaeb74-3439-5128-adc4-1003111a193b', 6160, 'EUR', 'card_ok', '{"id": "fe3f37f7-1bb8-4135-a15d-95a360c6b594", "expiresAt": "2027-01-13T11:30:02.560Z"}', 'used');
INSERT INTO public.payment_intents VALUES ('01a2ea8c-75c1-744d-8c05-4743d46eade1', 'b147b23a-d834-437c-b60b-96a3a61e6f5b', '4da3d769-3339-5983-b493-3826a13a401c', 1650, 'EUR', 'card_ok', '{"id": "8009447d-c486-4840-882c-d267fa775e64", "expiresAt": "2027-01-13T11:30:02.560Z"}', 'used');
INSERT INTO public.payment_intents VALUES ('01a2ea8c-75e7-773c-8b56-f29693475ba4', 'b147b23a-d834-437c-b60b-96a3a61e6f5b', '53c5ad61-be7a-51b9-b911-4fc1de10adba', 1650, 'EUR', 'card_ok', '{"id": "c4f73435-2257-4cd5-a64b-07e0701d2141", "expiresAt": "2027-01-13T11:30:02.560Z"}', 'used');
INSERT INTO public.payment_intents VALUES ('01a2ea8c-7618-7193-97a2-01af2faa7f23', 'b147b23a-d834-437c-b60b-96a3a61e6f5b', '4821fdb6-83f5-510d-8eb8-824dafe1d378', 1650, 'EUR', 'card_ok', '{"id": "c14fec86-6b76-4dd2-8312-7e182438c724", "expiresAt": "2027-01-13T11:30:02.560Z"}', 'used');
INSERT INTO public.payment_intents VALUES ('01a2ea8c-7660-7315-8112-ef23b8a47cf9', 'b147b23a-d834-437c-b60b-96a3a61e6f5b', '6a54e00a-123c-5848-bbb1-3f14ed6225b2', 1650, 'EUR', 'card_ok', '{"id": "33b2cdda-7a9f-4606-a479-fde7a0523ae8", "expiresAt": "2027-01-13T11:30:02.560Z"}', 'used');
INSERT INTO public.photo_sweep VALUES (true, NULL, '1970-01-01 00:00:00+00');
INSERT INTO public.push_tokens VALUES ('98320a2b-fdfd-445a-a0dc-e3103010db1b', 'sample', 'ios');
INSERT INTO public.rate_counts VALUES ('uploads 623308c8-125e-4a36-893a-c1530ba86c96', '2027-01-06 10:31:02.885+00', 1);
INSERT INTO public.rate_counts VALUES ('general 127.0.0.1', '2027-01-06 10:31:03.536+00', 1);
INSERT INTO public.rate_counts VALUES ('general 623308c8-125e-4a36-893a-c1530ba86c96', '2027-01-06 10:31:03.536+00', 10);
INSERT INTO public.rate_counts VALUES ('general a95ccecd-6c32-4530-83ec-15673d1cbce6', '2027-01-06 10:31:03.536+00', 1);
INSERT INTO public.rate_counts VALUES ('general b147b23a-d834-437c-b60b-96a3a61e6f5b', '2027-01-06 10:31:03.536+00', 9);
INSERT INTO public.rate_counts VALUES ('cards b147b23a-d834-437c-b60b-96a3a61e6f5b', '2027-01-06 10:31:03.215+00', 5);
INSERT INTO public.rate_counts VALUES ('uploads b147b23a-d834-437c-b60b-96a3a61e6f5b', '2027-01-06 10:31:03.728+00', 1);
INSERT INTO public.rate_counts VALUES ('sign-in 127.0.0.1', '2027-01-06 10:31:02.591+00', 5);
INSERT INTO public.reviews OVERRIDING SYSTEM VALUE VALUES ('cac963d8-c1f0-5ee1-bf76-3683ec4b9b41', 1, '01a2ea8c-74ea-737e-8ac4-d7c2d7839e67', 'b147b23a-d834-437c-b60b-96a3a61e6f5b', '01a2ea8c-729a-745e-a13d-cffd0a165fc1', 4, 'Schön 🧸', '2027-01-06 11:30:02.56+00');
INSERT INTO public.sandbox_accounts VALUES ('e0e704dd-992e-4200-be7f-753265ba8ef8', '01a2ea8c-729a-745e-a13d-cffd0a165fc1:EUR', 'c17836ab-8e3a-42ff-83fc-eb3ec9acdd35', 'http://127.0.0.1:34127/stores/01a2ea8c-729a-745e-a13d-cffd0a165fc1/payout-return', true);
INSERT INTO public.sandbox_payments VALUES ('fe3f37f7-1bb8-4135-a15d-95a360c6b594', '01a2ea8c-74d0-725b-9328-151b42ca0f3d:authorise', '01a2ea8c-74d0-725b-9328-151b42ca0f3d', 'b147b23a-d834-437c-b60b-96a3a61e6f5b', 'card_ok', 'authorise', 'EUR', false, 0, 6160, 0, '{01a2ea8c-74ea-737e-8ac4-d7c2d7839e67:2}', '2027-01-13 11:30:02.56+00');
INSERT INTO public.sandbox_payments VALUES ('c63278e0-e3cc-4f4b-bc5a-f2f29e8f79fd', '01a2ea8c-74ea-737e-8ac4-d7c2d7839e67:3', '01a2ea8c-74d0-725b-9328-151b42ca0f3d', 'b147b23a-d834-437c-b60b-96a3a61e6f5b', 'card_ok', 'charge', 'EUR', false, 0, 24400, 0, '{}', '2027-01-13 11:30:02.56+00');
INSERT INTO public.sandbox_payments VALUES ('37e37af2-8e0a-4b47-b40c-45ab770d387c', '01a2ea8c-74ea-737e-8ac4-d7c2d7839e67:1', '01a2ea8c-74d0-725b-9328-151b42ca0f3d', 'b147b23a-d834-437c-b60b-96a3a61e6f5b', 'card_ok', 'hold', 'EUR', false, 0, 0, 0, '{01a2ea8c-74ea-737e-8ac4-d7c2d7839e67:4}', '2027-01-13 11:30:02.56+00');
INSERT INTO public.sandbox_payments VALUES ('8009447d-c486-4840-882c-d267fa775e64', '01a2ea8c-75c1-744d-8c05-4743d46eade1:authorise', '01a2ea8c-75c1-744d-8c05-4743d46eade1', 'b147b23a-d834-437c-b60b-96a3a61e6f5b', 'card_ok', 'authorise', 'EUR', false, 1650, 0, 0, '{}', '2027-01-13 11:30:02.56+00');
INSERT INTO public.sandbox_payments VALUES ('9e2f2a52-c1af-406c-b451-67a7f0126ba8', '01a2ea8c-75f2-76ec-b00f-461231457199:1', '01a2ea8c-75e7-773c-8b56-f29693475ba4', 'b147b23a-d834-437c-b60b-96a3a61e6f5b', 'card_ok', 'hold', 'EUR', false, 2000, 0, 0, '{}', '2027-01-13 11:30:02.56+00');
INSERT INTO public.sandbox_payments VALUES ('c4f73435-2257-4cd5-a64b-07e0701d2141', '01a2ea8c-75e7-773c-8b56-f29693475ba4:authorise', '01a2ea8c-75e7-773c-8b56-f29693475ba4', 'b147b23a-d834-437c-b60b-96a3a61e6f5b', 'card_ok', 'authorise', 'EUR', false, 0, 1650, 0, '{01a2ea8c-75f2-76ec-b00f-461231457199:2}', '2027-01-13 11:30:02.56+00');
INSERT INTO public.sandbox_payments VALUES ('c15012f3-ff56-46c1-9f7b-9375f9076b0f', '01a2ea8c-7625-7222-9f62-962824a2acbd:1', '01a2ea8c-7618-7193-97a2-01af2faa7f23', 'b147b23a-d834-437c-b60b-96a3a61e6f5b', 'card_ok', 'hold', 'EUR', false, 2000, 0, 0, '{}', '2027-01-13 11:30:02.56+00');
INSERT INTO public.sandbox_payments VALUES ('c14fec86-6b76-4dd2-8312-7e182438c724', '01a2ea8c-7618-7193-97a2-01af2faa7f23:authorise', '01a2ea8c-7618-7193-97a2-01af2faa7f23', 'b147b23a-d834-437c-b60b-96a3a61e6f5b', 'card_ok', 'authorise', 'EUR', false, 0, 1650, 0, '{01a2ea8c-7625-7222-9f62-962824a2acbd:2}', '2027-01-13 11:30:02.56+00');
INSERT INTO public.sandbox_payments VALUES ('2ae4e0b9-6d16-4ba8-9315-837eeefffe42', '01a2ea8c-766c-70a0-9ec4-85261c26b134:1', '01a2ea8c-7660-7315-8112-ef23b8a47cf9', 'b147b23a-d834-437c-b60b-96a3a61e6f5b', 'card_ok', 'hold', 'EUR', false, 2000, 0, 0, '{}', '2027-01-13 11:30:02.56+00');
INSERT INTO public.sandbox_payments VALUES ('33b2cdda-7a9f-4606-a479-fde7a0523ae8', '01a2ea8c-7660-7315-8112-ef23b8a47cf9:authorise', '01a2ea8c-7660-7315-8112-ef23b8a47cf9', 'b147b23a-d834-437c-b60b-96a3a61e6f5b', 'card_ok', 'authorise', 'EUR', false, 0, 1650, 0, '{01a2ea8c-766c-70a0-9ec4-85261c26b134:2}', '2027-01-13 11:30:02.56+00');
INSERT INTO public.sandbox_payouts VALUES ('01a2ea8c-74ea-737e-8ac4-d7c2d7839e67:5', '01a2ea8c-74d0-725b-9328-151b42ca0f3d', 'e0e704dd-992e-4200-be7f-753265ba8ef8', 30000, 'EUR');
INSERT INTO public.sessions VALUES ('1efdf9f3-59d4-4117-b24a-b7bbcad85f92', 'a95ccecd-6c32-4530-83ec-15673d1cbce6', '2027-04-06 10:30:02.606+00');
INSERT INTO public.sessions VALUES ('4ab0d782-0f64-4ee7-88b2-f1384fea4785', '623308c8-125e-4a36-893a-c1530ba86c96', '2027-04-06 10:30:02.639+00');
INSERT INTO public.sessions VALUES ('98320a2b-fdfd-445a-a0dc-e3103010db1b', 'b147b23a-d834-437c-b60b-96a3a61e6f5b', '2027-04-06 10:30:02.854+00');
INSERT INTO public.sessions VALUES ('3903ffc8-72f4-45e4-97f7-22702ac9f32b', '623308c8-125e-4a36-893a-c1530ba86c96', '2027-04-06 10:30:03.784+00');
INSERT INTO public.sessions VALUES ('5f8799eb-347a-4c72-997f-3d3ef7360f3f', 'b147b23a-d834-437c-b60b-96a3a61e6f5b', '2027-04-06 10:30:03.89+00');
INSERT INTO public.stored_values VALUES ('mode', 'sandbox');
INSERT INTO public.stored_values VALUES ('sandbox-clock', '2027-01-06T11:30:02.560Z');
INSERT INTO public.stores VALUES ('01a2ea8c-729a-745e-a13d-cffd0a165fc1', '623308c8-125e-4a36-893a-c1530ba86c96', 'Little Lenders', 'Gear that our twins have outgrown.', '', 52.52, 13.405, 'Example Street 1', 52.5195, 13.40784, 'Berlin', 'DE', 'EUR', 'Europe/Berlin', 0, '09:00', 10, '[]', 'e0e704dd-992e-4200-be7f-753265ba8ef8', 'active', 4, 1, '2027-01-06 11:30:02.56+00', DEFAULT, DEFAULT, 500, NULL, NULL);
INSERT INTO public.trial_candidates OVERRIDING SYSTEM VALUE VALUES ('2317b666-b2a0-47d5-bd60-eca886c79529', 1, 'f3bf0f38-70e7-465c-9356-0f5363a193eb', '01a2ea8c-74ea-737e-8ac4-d7c2d7839e67', '01a2ea8c-74aa-7789-acff-4c776f2b6dc5', 'keep', NULL);
INSERT INTO public.trial_entries OVERRIDING SYSTEM VALUE VALUES ('2317b666-b2a0-47d5-bd60-eca886c79529', '93b7b9a4-3d57-4bb4-b0a7-0c47fea24905', 1, '9311fed9-195f-4fcc-b6ea-11c659793c25', 4, '', '{}', '2027-01-06 11:30:02.56+00');
INSERT INTO public.trials OVERRIDING SYSTEM VALUE VALUES ('f3bf0f38-70e7-465c-9356-0f5363a193eb', 1, 'b147b23a-d834-437c-b60b-96a3a61e6f5b', 'stroller', 'Which stroller suits our days?', '[{"id": "9311fed9-195f-4fcc-b6ea-11c659793c25", "label": "Fits the car", "mustHave": true}, {"id": "f333b4e2-7d44-4dc1-9d66-06ff110aeb99", "label": "Folds with one hand", "mustHave": false}, {"id": "8f87fe12-948f-4e21-b20b-ec874f69489e", "label": "Our child sleeps in it", "mustHave": false}, {"id": "147548aa-b331-447d-be05-d9e5fdb6bc70", "label": "Kerbs and stairs", "mustHave": false}, {"id": "17d2776c-c223-44db-af0b-ac791d07a874", "label": "Handle suits everyone who pushes", "mustHave": false}, {"id": "3dbde5f3-7308-4a1f-8a48-0a1bd474c526", "label": "Basket takes the shopping", "mustHave": false}]', 'keep', '2027-01-06 11:30:02.56+00');
INSERT INTO public.users VALUES ('a95ccecd-6c32-4530-83ec-15673d1cbce6', NULL, 'parent 4aa0419f', 'Parent 4aa0419f', NULL, '', NULL, true, '2027-01-06 10:30:02.603+00', NULL);
INSERT INTO public.users VALUES ('623308c8-125e-4a36-893a-c1530ba86c96', NULL, 'sample provider', 'Sample provider', NULL, '', NULL, true, '2027-01-06 11:30:02.56+00', NULL);
INSERT INTO public.users VALUES ('b147b23a-d834-437c-b60b-96a3a61e6f5b', NULL, 'sample family', 'Sample family', NULL, '', NULL, true, '2027-01-06 11:30:02.56+00', NULL);
INSERT INTO public.verdicts VALUES ('sample', 'one', 'b147b23a-d834-437c-b60b-96a3a61e6f5b', true, '0-6m', '2027-01-06 11:30:02.56+00');
SELECT pg_catalog.setval('public.conversation_activity', 2, true);
SELECT pg_catalog.setval('public.notifications_seq_seq', 16, true);
SELECT pg_catalog.setval('public.order_events_seq_seq', 15, true);
SELECT pg_catalog.setval('public.orders_seq_seq', 5, true);
SELECT pg_catalog.setval('public.reviews_seq_seq', 1, true);
SELECT pg_catalog.setval('public.trial_candidates_seq_seq', 1, true);
SELECT pg_catalog.setval('public.trial_entries_seq_seq', 1, true);
SELECT pg_catalog.setval('public.trials_seq_seq', 1, true);
ALTER TABLE ONLY public.blocked_ranges
    ADD CONSTRAINT blocked_ranges_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.community_totals
    ADD CONSTRAINT community_totals_pkey PRIMARY KEY (subject, currency);
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT "conversations_customerId_storeId_key" UNIQUE ("customerId", "storeId");
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT conversations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.damage_reports
    ADD CONSTRAINT "damage_reports_orderId_key" UNIQUE ("orderId");
ALTER TABLE ONLY public.damage_reports
    ADD CONSTRAINT damage_reports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.deadlines
    ADD CONSTRAINT deadlines_pkey PRIMARY KEY (kind, "subjectId");
ALTER TABLE ONLY public.idempotency_keys
    ADD CONSTRAINT idempotency_keys_pkey PRIMARY KEY ("userId", key);
ALTER TABLE ONLY public.items
    ADD CONSTRAINT items_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.listeners
    ADD CONSTRAINT listeners_pkey PRIMARY KEY (pid);
ALTER TABLE ONLY public.media
    ADD CONSTRAINT media_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY ("conversationId", seq);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT "messages_senderId_conversationId_clientId_key" UNIQUE ("senderId", "conversationId", "clientId");
ALTER TABLE ONLY public.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (version);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.blocked_ranges
    ADD CONSTRAINT one_order_per_item_and_day EXCLUDE USING gist ("itemId" WITH =, daterange(start, "end", '[]'::text) WITH &&, "orderId" WITH <>) WHERE ((reason = 'order'::text));
ALTER TABLE ONLY public.order_events
    ADD CONSTRAINT order_events_pkey PRIMARY KEY ("orderId", seq);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT "orders_paymentIntentId_key" UNIQUE ("paymentIntentId");
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.payment_intents
    ADD CONSTRAINT payment_intents_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.photo_sweep
    ADD CONSTRAINT photo_sweep_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.push_tokens
    ADD CONSTRAINT push_tokens_pkey PRIMARY KEY ("sessionId");
ALTER TABLE ONLY public.push_tokens
    ADD CONSTRAINT push_tokens_token_key UNIQUE (token);
ALTER TABLE ONLY public.rate_counts
    ADD CONSTRAINT rate_counts_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT "reviews_orderId_key" UNIQUE ("orderId");
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sandbox_accounts
    ADD CONSTRAINT sandbox_accounts_key_key UNIQUE (key);
ALTER TABLE ONLY public.sandbox_accounts
    ADD CONSTRAINT "sandbox_accounts_linkToken_key" UNIQUE ("linkToken");
ALTER TABLE ONLY public.sandbox_accounts
    ADD CONSTRAINT sandbox_accounts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sandbox_payments
    ADD CONSTRAINT sandbox_payments_key_key UNIQUE (key);
ALTER TABLE ONLY public.sandbox_payments
    ADD CONSTRAINT sandbox_payments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sandbox_payouts
    ADD CONSTRAINT sandbox_payouts_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.stored_values
    ADD CONSTRAINT stored_values_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.stores
    ADD CONSTRAINT "stores_ownerId_key" UNIQUE ("ownerId");
ALTER TABLE ONLY public.stores
    ADD CONSTRAINT stores_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.trial_candidates
    ADD CONSTRAINT "trial_candidates_orderId_itemId_key" UNIQUE ("orderId", "itemId");
ALTER TABLE ONLY public.trial_candidates
    ADD CONSTRAINT trial_candidates_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.trial_entries
    ADD CONSTRAINT trial_entries_pkey PRIMARY KEY ("candidateId", id);
ALTER TABLE ONLY public.trials
    ADD CONSTRAINT trials_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT "users_googleSub_key" UNIQUE ("googleSub");
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT "users_sandboxName_key" UNIQUE ("sandboxName");
ALTER TABLE ONLY public.verdicts
    ADD CONSTRAINT verdicts_pkey PRIMARY KEY ("brandKey", "modelKey", "customerId");
CREATE INDEX blocked_ranges_of_item ON public.blocked_ranges USING btree ("itemId", "end") INCLUDE (start, reason);
CREATE INDEX blocked_ranges_of_order ON public.blocked_ranges USING btree ("orderId") WHERE ("orderId" IS NOT NULL);
CREATE INDEX conversations_of_provider ON public.conversations USING btree ("providerId");
CREATE INDEX deadlines_due ON public.deadlines USING btree ("dueAt");
CREATE INDEX idempotency_keys_age ON public.idempotency_keys USING btree ("startedAt");
CREATE INDEX items_of_model ON public.items USING btree ("brandKey", "modelKey") WHERE ("brandKey" IS NOT NULL);
CREATE INDEX items_of_store ON public.items USING btree ("storeId", "createdAt", id);
CREATE INDEX items_on_offer ON public.items USING btree (area, "storeId", category) INCLUDE (currency, "pricePerDayCents", "searchText", id, "ageBand", "oldestAgeBand", tags, "pricePerWeekCents", "pricePerMonthCents", "minDays", "turnaroundDays", "expiresOn", "dueBackOn", "deliveryOffered", "salePriceCents") WHERE (status = 'active'::text);
CREATE INDEX media_of_owner ON public.media USING btree ("ownerId");
CREATE INDEX notifications_of_user ON public.notifications USING btree ("userId", seq);
CREATE INDEX notifications_unread ON public.notifications USING btree ("userId") WHERE ("readAt" IS NULL);
CREATE INDEX orders_active_of_customer ON public.orders USING btree ("customerId", "end", seq) WHERE (status = ANY (ARRAY['active'::text, 'returned'::text]));
CREATE INDEX orders_active_of_store ON public.orders USING btree ("storeId", "end", seq) WHERE (status = ANY (ARRAY['active'::text, 'returned'::text]));
CREATE INDEX orders_inbox ON public.orders USING btree ("storeId", "expiresAt", seq) WHERE (status = 'requested'::text);
CREATE INDEX orders_of_customer ON public.orders USING btree ("customerId", status, seq);
CREATE INDEX orders_of_store ON public.orders USING btree ("storeId", status, seq);
CREATE INDEX orders_unsettled ON public.orders USING btree ("retryAt") WHERE ("retryAt" IS NOT NULL);
CREATE INDEX orders_upcoming_of_customer ON public.orders USING btree ("customerId", start, seq) WHERE (status = ANY (ARRAY['requested'::text, 'accepted'::text]));
CREATE INDEX orders_upcoming_of_store ON public.orders USING btree ("storeId", start, seq) WHERE (status = ANY (ARRAY['requested'::text, 'accepted'::text]));
CREATE INDEX reviews_of_store ON public.reviews USING btree ("storeId", seq);
CREATE INDEX sandbox_payments_of_customer ON public.sandbox_payments USING btree ("customerId");
CREATE INDEX sandbox_payments_of_reference ON public.sandbox_payments USING btree (reference);
CREATE INDEX sandbox_payouts_of_reference ON public.sandbox_payouts USING btree (reference);
CREATE INDEX sessions_of_user ON public.sessions USING btree ("userId");
CREATE INDEX stores_by_position ON public.stores USING gist ("earthPosition") WHERE (status = 'active'::text);
CREATE INDEX stores_of_payout_account ON public.stores USING btree ("payoutAccountId");
CREATE INDEX trial_candidates_of_trial ON public.trial_candidates USING btree ("trialId", seq);
CREATE INDEX trials_of_customer ON public.trials USING btree ("customerId", seq);
CREATE INDEX verdicts_of_customer ON public.verdicts USING btree ("customerId");
CREATE TRIGGER listed BEFORE INSERT ON public.items FOR EACH ROW EXECUTE FUNCTION public.place_item();
CREATE TRIGGER moved AFTER UPDATE ON public.stores FOR EACH ROW WHEN ((old.area <> new.area)) EXECUTE FUNCTION public.move_items();
CREATE TRIGGER priced AFTER INSERT OR UPDATE OF status, "pricePerDayCents", "pricePerWeekCents", "pricePerMonthCents" ON public.items FOR EACH ROW EXECUTE FUNCTION public.note_lowest_prices();
ALTER TABLE ONLY public.blocked_ranges
    ADD CONSTRAINT "blocked_ranges_itemId_fkey" FOREIGN KEY ("itemId") REFERENCES public.items(id);
ALTER TABLE ONLY public.blocked_ranges
    ADD CONSTRAINT "blocked_ranges_orderId_fkey" FOREIGN KEY ("orderId") REFERENCES public.orders(id);
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT "conversations_customerId_fkey" FOREIGN KEY ("customerId") REFERENCES public.users(id);
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT "conversations_orderId_fkey" FOREIGN KEY ("orderId") REFERENCES public.orders(id);
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT "conversations_providerId_fkey" FOREIGN KEY ("providerId") REFERENCES public.users(id);
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT "conversations_storeId_fkey" FOREIGN KEY ("storeId") REFERENCES public.stores(id);
ALTER TABLE ONLY public.damage_reports
    ADD CONSTRAINT "damage_reports_orderId_fkey" FOREIGN KEY ("orderId") REFERENCES public.orders(id);
ALTER TABLE ONLY public.items
    ADD CONSTRAINT "items_storeId_fkey" FOREIGN KEY ("storeId") REFERENCES public.stores(id);
ALTER TABLE ONLY public.media
    ADD CONSTRAINT "media_ownerId_fkey" FOREIGN KEY ("ownerId") REFERENCES public.users(id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT "messages_conversationId_fkey" FOREIGN KEY ("conversationId") REFERENCES public.conversations(id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT "messages_senderId_fkey" FOREIGN KEY ("senderId") REFERENCES public.users(id);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT "notifications_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id);
ALTER TABLE ONLY public.order_events
    ADD CONSTRAINT "order_events_orderId_fkey" FOREIGN KEY ("orderId") REFERENCES public.orders(id);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT "orders_customerId_fkey" FOREIGN KEY ("customerId") REFERENCES public.users(id);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT "orders_providerId_fkey" FOREIGN KEY ("providerId") REFERENCES public.users(id);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT "orders_storeId_fkey" FOREIGN KEY ("storeId") REFERENCES public.stores(id);
ALTER TABLE ONLY public.payment_intents
    ADD CONSTRAINT "payment_intents_customerId_fkey" FOREIGN KEY ("customerId") REFERENCES public.users(id);
ALTER TABLE ONLY public.push_tokens
    ADD CONSTRAINT "push_tokens_sessionId_fkey" FOREIGN KEY ("sessionId") REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT "reviews_customerId_fkey" FOREIGN KEY ("customerId") REFERENCES public.users(id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT "reviews_orderId_fkey" FOREIGN KEY ("orderId") REFERENCES public.orders(id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT "reviews_storeId_fkey" FOREIGN KEY ("storeId") REFERENCES public.stores(id);
ALTER TABLE ONLY public.sandbox_payouts
    ADD CONSTRAINT "sandbox_payouts_accountId_fkey" FOREIGN KEY ("accountId") REFERENCES public.sandbox_accounts(id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT "sessions_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id);
ALTER TABLE ONLY public.stores
    ADD CONSTRAINT "stores_ownerId_fkey" FOREIGN KEY ("ownerId") REFERENCES public.users(id);
ALTER TABLE ONLY public.trial_candidates
    ADD CONSTRAINT "trial_candidates_itemId_fkey" FOREIGN KEY ("itemId") REFERENCES public.items(id);
ALTER TABLE ONLY public.trial_candidates
    ADD CONSTRAINT "trial_candidates_orderId_fkey" FOREIGN KEY ("orderId") REFERENCES public.orders(id);
ALTER TABLE ONLY public.trial_candidates
    ADD CONSTRAINT "trial_candidates_trialId_fkey" FOREIGN KEY ("trialId") REFERENCES public.trials(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.trial_entries
    ADD CONSTRAINT "trial_entries_candidateId_fkey" FOREIGN KEY ("candidateId") REFERENCES public.trial_candidates(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.trials
    ADD CONSTRAINT "trials_customerId_fkey" FOREIGN KEY ("customerId") REFERENCES public.users(id);
ALTER TABLE ONLY public.verdicts
    ADD CONSTRAINT "verdicts_customerId_fkey" FOREIGN KEY ("customerId") REFERENCES public.users(id);

