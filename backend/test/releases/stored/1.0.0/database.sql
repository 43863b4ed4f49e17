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
    WHERE area = NEW.area AND "storeId" = NEW."storeId" AND status = 'active') AS lowest (day, week, month)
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
INSERT INTO public.blocked_ranges VALUES ('89f28828-f266-42d5-8612-01a6ab46e526', '01a2eaac-a877-71ca-b4e8-1ac3e3594652', '2027-01-11', '2027-01-13', 'order', '01a2eaac-a891-76d7-ae06-0af02fb664f0', false);
INSERT INTO public.blocked_ranges VALUES ('ce2256b3-24be-44f9-b7ac-78734661e6e0', '01a2eaac-a8b0-73b1-9973-c4eb75aaef97', '2027-01-06', '2027-01-08', 'order', '01a2eaac-a8ca-73fd-b281-d3c02665658c', false);
INSERT INTO public.blocked_ranges VALUES ('e9b078f3-7dee-465a-ae6f-30016169a1a1', '01a2eaac-a850-762a-a633-10c4e2598418', '2027-02-15', '2027-02-17', 'owner', NULL, false);
INSERT INTO public.community_totals VALUES ('de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', 'EUR', 1, 21440);
INSERT INTO public.community_totals VALUES ('DE/Berlin', 'EUR', 1, 21440);
INSERT INTO public.conversations VALUES ('f74bca4d-5436-4fe9-b10f-8530a3eab8f2', 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', '998e6385-0d46-4d86-8c96-c22752133961', '01a2eaac-a5a7-7738-8615-614d1468fc29', '01a2eaac-a78d-757b-8848-cc38fec1cf25', 2, '2027-01-06 12:05:12.778+00', 2, 0, 2);
INSERT INTO public.damage_reports VALUES ('01a2eaac-a946-71db-a75d-36467ce7c9e1', '01a2eaac-a913-750e-bb22-07cc688bde1d', false, 'A torn seam.', '{}', 500, NULL, NULL, false, 'open', '2027-01-06 12:05:12.778+00');
INSERT INTO public.deadlines VALUES ('trial_decision', '01a2eaac-a78d-757b-8848-cc38fec1cf25', '2027-01-11 08:00:00+00', NULL);
INSERT INTO public.deadlines VALUES ('order', '01a2eaac-a86c-7219-91ea-9ca3fe2245a9', '2027-01-07 09:05:12.778+00', NULL);
INSERT INTO public.deadlines VALUES ('order', '01a2eaac-a891-76d7-ae06-0af02fb664f0', '2027-01-10 08:00:00+00', NULL);
INSERT INTO public.deadlines VALUES ('order', '01a2eaac-a8ca-73fd-b281-d3c02665658c', '2027-01-07 08:00:00+00', NULL);
INSERT INTO public.deadlines VALUES ('order', '01a2eaac-a913-750e-bb22-07cc688bde1d', '2027-01-12 12:05:12.778+00', NULL);
INSERT INTO public.idempotency_keys VALUES ('de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', 'sample', 'a698a3fe2c89c14a26b9f391016c7a37f0f5c3dcc862c7e1e08b3cb8a946cd9f', '{"body": {"id": "4b6cd9c1-0527-570c-8cbe-29f71db76375", "stars": 4, "comment": "Schön 🧸", "orderId": "01a2eaac-a78d-757b-8848-cc38fec1cf25", "storeId": "01a2eaac-a5a7-7738-8615-614d1468fc29", "createdAt": "2027-01-06T12:05:12.778Z", "customerId": "de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b"}}', '2027-01-06 11:05:13.53604+00');
INSERT INTO public.items VALUES ('01a2eaac-a753-768d-9cc5-a6b3e74d7aaf', '01a2eaac-a5a7-7738-8615-614d1468fc29', 'City stroller', 'Folds into its own bag.', '{/media/25814ea5-6d7e-4c1c-94b9-94093112e409}', 0, 'stroller', 'Sample', 'One', 'sample', 'one', NULL, NULL, '0-6m', NULL, '{mobility}', 'EUR', 800, NULL, NULL, 1, 0, 5000, 'Please wash the sheet.', false, 0, 30000, 7, 52000, NULL, true, false, NULL, 'sold', '2027-01-06 12:05:12.778+00', DEFAULT, 5250134);
INSERT INTO public.items VALUES ('01a2eaac-a850-762a-a633-10c4e2598418', '01a2eaac-a5a7-7738-8615-614d1468fc29', 'Travel cot', 'Folds into its own bag.', '{/media/25814ea5-6d7e-4c1c-94b9-94093112e409}', 0, 'cot', NULL, NULL, NULL, NULL, NULL, NULL, '0-6m', NULL, '{sleep,travel}', 'EUR', 500, NULL, NULL, 1, 0, 2000, 'Please wash the sheet.', false, 0, NULL, 7, NULL, NULL, true, false, NULL, 'active', '2027-01-06 12:05:12.778+00', DEFAULT, 5250134);
INSERT INTO public.items VALUES ('01a2eaac-a877-71ca-b4e8-1ac3e3594652', '01a2eaac-a5a7-7738-8615-614d1468fc29', 'Travel cot', 'Folds into its own bag.', '{/media/25814ea5-6d7e-4c1c-94b9-94093112e409}', 0, 'cot', NULL, NULL, NULL, NULL, NULL, NULL, '0-6m', NULL, '{sleep,travel}', 'EUR', 500, NULL, NULL, 1, 0, 2000, 'Please wash the sheet.', false, 0, NULL, 7, NULL, NULL, true, false, NULL, 'active', '2027-01-06 12:05:12.778+00', DEFAULT, 5250134);
INSERT INTO public.items VALUES ('01a2eaac-a8b0-73b1-9973-c4eb75aaef97', '01a2eaac-a5a7-7738-8615-614d1468fc29', 'Travel cot', 'Folds into its own bag.', '{/media/25814ea5-6d7e-4c1c-94b9-94093112e409}', 0, 'cot', NULL, NULL, NULL, NULL, NULL, NULL, '0-6m', NULL, '{sleep,travel}', 'EUR', 500, NULL, NULL, 1, 0, 2000, 'Please wash the sheet.', false, 0, NULL, 7, NULL, NULL, true, false, '2027-01-08', 'active', '2027-01-06 12:05:12.778+00', DEFAULT, 5250134);
INSERT INTO public.items VALUES ('01a2eaac-a8f6-74d8-bb30-8fb86ec02a43', '01a2eaac-a5a7-7738-8615-614d1468fc29', 'Travel cot', 'Folds into its own bag.', '{/media/25814ea5-6d7e-4c1c-94b9-94093112e409}', 0, 'cot', NULL, NULL, NULL, NULL, NULL, NULL, '0-6m', NULL, '{sleep,travel}', 'EUR', 500, NULL, NULL, 1, 0, 2000, 'Please wash the sheet.', false, 0, NULL, 7, NULL, NULL, true, false, NULL, 'active', '2027-01-06 12:05:12.778+00', DEFAULT, 5250134);
INSERT INTO public.listeners VALUES (2483);
INSERT INTO public.media VALUES ('25814ea5-6d7e-4c1c-94b9-94093112e409', '998e6385-0d46-4d86-8c96-c22752133961', 'public', '{}', '2027-01-06 12:05:12.778+00', NULL);
INSERT INTO public.media VALUES ('389ee57f-4c82-45ac-803b-abc90339cabf', 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', 'private', '{998e6385-0d46-4d86-8c96-c22752133961}', '2027-01-06 12:05:12.778+00', NULL);
INSERT INTO public.messages VALUES ('f74bca4d-5436-4fe9-b10f-8530a3eab8f2', 1, 'd0a0dc94-23af-4bb2-8285-938f514a41aa', 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', 'fd288cbe-492f-4722-8dee-3a3b9a086262', 'Two lines
and a '' quote', NULL, '2027-01-06 12:05:12.778+00');
INSERT INTO public.messages VALUES ('f74bca4d-5436-4fe9-b10f-8530a3eab8f2', 2, 'b6a0ea1e-97aa-4aff-826c-c247db989f2d', 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', '0c41da97-2abb-4376-a167-c0af4eeda8a0', NULL, '/media/389ee57f-4c82-45ac-803b-abc90339cabf', '2027-01-06 12:05:12.778+00');
INSERT INTO public.migrations VALUES (0, NULL, NULL, NULL);
INSERT INTO public.migrations VALUES (1, 'common', '0e64bc02e092a9f545781141855336e3', '2027-01-06 11:05:12.358+00');
INSERT INTO public.migrations VALUES (2, 'users', '5ebc8a94f26e79337e0bc76cab53a9f6', '2027-01-06 11:05:12.362+00');
INSERT INTO public.migrations VALUES (3, 'auth-media', '57458bfebdac2dca2fd80afbcfa2236f', '2027-01-06 11:05:12.368+00');
INSERT INTO public.migrations VALUES (4, 'notifications', '4c7c14c3f4979832d19b8cf2583921bc', '2027-01-06 11:05:12.376+00');
INSERT INTO public.migrations VALUES (5, 'stores', 'ba2bb0a2e6bb0651378eceae4289b1ee', '2027-01-06 11:05:12.381+00');
INSERT INTO public.migrations VALUES (6, 'items', 'c1851ffa3e794bb585e9f0593e903fab', '2027-01-06 11:05:12.388+00');
INSERT INTO public.migrations VALUES (7, 'availability', '914457dbc88bae6fd04ca7646ac08f60', '2027-01-06 11:05:12.394+00');
INSERT INTO public.migrations VALUES (8, 'search', '001c24923b9bd5d226f1bb9a2cff8d6f', '2027-01-06 11:05:12.406+00');
INSERT INTO public.migrations VALUES (9, 'payments', '8a8ac3b334a925ca45576233e9c34617', '2027-01-06 11:05:12.41+00');
INSERT INTO public.migrations VALUES (10, 'orders', '9387c18663c47623025c99a2c20cf078', '2027-01-06 11:05:12.425+00');
INSERT INTO public.migrations VALUES (11, 'trials', '931e93e1f8a59dd6dbbf7b01c744710c', '2027-01-06 11:05:12.437+00');
INSERT INTO public.migrations VALUES (12, 'reviews', 'd5694e5314b8e38fd7b70bee31f0c3b4', '2027-01-06 11:05:12.444+00');
INSERT INTO public.migrations VALUES (13, 'chat', 'e42ed29faafa46a9bdc8cb7a618458b7', '2027-01-06 11:05:12.452+00');
INSERT INTO public.migrations VALUES (14, 'sandbox', 'a3e0fe9e0c6edf298819d26e7102769e', '2027-01-06 11:05:12.461+00');
INSERT INTO public.migrations VALUES (15, 'listeners', 'fa8b7638bf764c71a1d2152fa4c051ea', '2027-01-06 11:05:12.463+00');
INSERT INTO public.migrations VALUES (16, 'orders-by-due-day', 'cc506fe3a6e67c648f6fc88afaca6736', '2027-01-06 11:05:12.466+00');
INSERT INTO public.migrations VALUES (17, 'search-areas', '3d16ed6d82031e9c374027ee3775fb69', '2027-01-06 11:05:12.475+00');
INSERT INTO public.migrations VALUES (18, 'photo-sweep', '81ccdc922c5fef194501253ba5ef97a3', '2027-01-06 11:05:12.477+00');
INSERT INTO public.migrations VALUES (19, 'lowest-prices', 'aa790a5af711cee5367cd36f5eda4d5b', '2027-01-06 11:05:12.481+00');
INSERT INTO public.migrations VALUES (20, 'payment-retries', '268f0dc7285621e35811f501da35172b', '2027-01-06 11:05:12.483+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2eaac-a799-754b-83f0-93a8f5443991', 1, '998e6385-0d46-4d86-8c96-c22752133961', 'order_request', 'New trial request', 'City stroller, 6 Jan – 12 Jan. You would earn €56.00.', '{"id": "01a2eaac-a78d-757b-8848-cc38fec1cf25", "type": "order"}', NULL, '2027-01-06 12:05:12.778+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2eaac-a7d4-715b-89fb-cc5a7fcdba86', 2, 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', 'order_accept', 'Request accepted', 'City stroller, 6 Jan – 12 Jan. The provider accepted the request, and €61.60 was charged.', '{"id": "01a2eaac-a78d-757b-8848-cc38fec1cf25", "type": "order"}', NULL, '2027-01-06 12:05:12.778+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2eaac-a7e6-701c-b3a9-24f4e2f07cad', 3, 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', 'order_handover', 'Gear handed over', 'City stroller, 6 Jan – 12 Jan. The provider handed the gear over.', '{"id": "01a2eaac-a78d-757b-8848-cc38fec1cf25", "type": "order"}', NULL, '2027-01-06 12:05:12.778+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2eaac-a81e-77a6-83f7-fc9d97b3bc48', 4, '998e6385-0d46-4d86-8c96-c22752133961', 'order_keep', 'Sold', 'City stroller, 6 Jan – 12 Jan. The family kept City stroller for €244.00, after €56.00 of rent counted toward it.', '{"id": "01a2eaac-a78d-757b-8848-cc38fec1cf25", "type": "order"}', NULL, '2027-01-06 12:05:12.778+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2eaac-a849-7498-9e3f-8ee9a909a45b', 5, '998e6385-0d46-4d86-8c96-c22752133961', 'review', 'A new review', 'A family gave City stroller 4 of 5 stars.', '{"id": "01a2eaac-a78d-757b-8848-cc38fec1cf25", "type": "order"}', NULL, '2027-01-06 12:05:12.778+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2eaac-a86d-73ff-a98d-152755a0fc54', 6, '998e6385-0d46-4d86-8c96-c22752133961', 'order_request', 'New request', 'Travel cot, 11 Jan – 13 Jan. You would earn €15.00.', '{"id": "01a2eaac-a86c-7219-91ea-9ca3fe2245a9", "type": "order"}', NULL, '2027-01-06 12:05:12.778+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2eaac-a892-717f-a8d9-cd7827666d23', 7, '998e6385-0d46-4d86-8c96-c22752133961', 'order_request', 'New request', 'Travel cot, 11 Jan – 13 Jan. You would earn €15.00.', '{"id": "01a2eaac-a891-76d7-ae06-0af02fb664f0", "type": "order"}', NULL, '2027-01-06 12:05:12.778+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2eaac-a8a6-7069-bc27-18f219e27103', 8, 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', 'order_accept', 'Request accepted', 'Travel cot, 11 Jan – 13 Jan. The provider accepted the request, and €16.50 was charged.', '{"id": "01a2eaac-a891-76d7-ae06-0af02fb664f0", "type": "order"}', NULL, '2027-01-06 12:05:12.778+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2eaac-a8ca-73fd-b281-d626482e588f', 9, '998e6385-0d46-4d86-8c96-c22752133961', 'order_request', 'New request', 'Travel cot, 6 Jan – 8 Jan. You would earn €15.00.', '{"id": "01a2eaac-a8ca-73fd-b281-d3c02665658c", "type": "order"}', NULL, '2027-01-06 12:05:12.778+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2eaac-a8dd-7026-b74e-e8ed054ac67d', 10, 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', 'order_accept', 'Request accepted', 'Travel cot, 6 Jan – 8 Jan. The provider accepted the request, and €16.50 was charged.', '{"id": "01a2eaac-a8ca-73fd-b281-d3c02665658c", "type": "order"}', NULL, '2027-01-06 12:05:12.778+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2eaac-a8ea-77ed-91d8-07ab56a8bde1', 11, 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', 'order_handover', 'Gear handed over', 'Travel cot, 6 Jan – 8 Jan. The provider handed the gear over.', '{"id": "01a2eaac-a8ca-73fd-b281-d3c02665658c", "type": "order"}', NULL, '2027-01-06 12:05:12.778+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2eaac-a914-776d-9be2-d2227fcfd7b6', 12, '998e6385-0d46-4d86-8c96-c22752133961', 'order_request', 'New request', 'Travel cot, 6 Jan – 8 Jan. You would earn €15.00.', '{"id": "01a2eaac-a913-750e-bb22-07cc688bde1d", "type": "order"}', NULL, '2027-01-06 12:05:12.778+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2eaac-a928-7381-9a7b-7af95f4e9302', 13, 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', 'order_accept', 'Request accepted', 'Travel cot, 6 Jan – 8 Jan. The provider accepted the request, and €16.50 was charged.', '{"id": "01a2eaac-a913-750e-bb22-07cc688bde1d", "type": "order"}', NULL, '2027-01-06 12:05:12.778+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2eaac-a933-73dc-a5b5-c184c15138ad', 14, 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', 'order_handover', 'Gear handed over', 'Travel cot, 6 Jan – 8 Jan. The provider handed the gear over.', '{"id": "01a2eaac-a913-750e-bb22-07cc688bde1d", "type": "order"}', NULL, '2027-01-06 12:05:12.778+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2eaac-a93e-7468-9457-20534065e89e', 15, 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', 'order_return', 'Gear returned', 'Travel cot, 6 Jan – 8 Jan. The provider has the gear back.', '{"id": "01a2eaac-a913-750e-bb22-07cc688bde1d", "type": "order"}', NULL, '2027-01-06 12:05:12.778+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2eaac-a94a-779f-9396-1131f67da369', 16, 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', 'order_damage', 'Damage reported', 'Travel cot, 6 Jan – 8 Jan. The provider reported damage and claims €5.00 of the deposit. Support will decide.', '{"id": "01a2eaac-a913-750e-bb22-07cc688bde1d", "type": "order"}', NULL, '2027-01-06 12:05:12.778+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (1, '01a2eaac-a78d-757b-8848-cc38fec1cf25', 'request', 'customer', 'The family sent the request, and €61.60 was authorised.', NULL, '{}', '2027-01-06 12:05:12.778+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (2, '01a2eaac-a78d-757b-8848-cc38fec1cf25', 'accept', 'provider', 'The provider accepted the request, and €61.60 was charged.', NULL, '{}', '2027-01-06 12:05:12.778+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (3, '01a2eaac-a78d-757b-8848-cc38fec1cf25', 'handover', 'provider', 'The provider handed the gear over.', NULL, '{}', '2027-01-06 12:05:12.778+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (4, '01a2eaac-a78d-757b-8848-cc38fec1cf25', 'keep', 'customer', 'The family kept City stroller for €244.00, after €56.00 of rent counted toward it.', NULL, '{}', '2027-01-06 12:05:12.778+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (5, '01a2eaac-a86c-7219-91ea-9ca3fe2245a9', 'request', 'customer', 'The family sent the request, and €16.50 was authorised.', NULL, '{}', '2027-01-06 12:05:12.778+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (6, '01a2eaac-a891-76d7-ae06-0af02fb664f0', 'request', 'customer', 'The family sent the request, and €16.50 was authorised.', NULL, '{}', '2027-01-06 12:05:12.778+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (7, '01a2eaac-a891-76d7-ae06-0af02fb664f0', 'accept', 'provider', 'The provider accepted the request, and €16.50 was charged.', NULL, '{}', '2027-01-06 12:05:12.778+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (8, '01a2eaac-a8ca-73fd-b281-d3c02665658c', 'request', 'customer', 'The family sent the request, and €16.50 was authorised.', NULL, '{}', '2027-01-06 12:05:12.778+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (9, '01a2eaac-a8ca-73fd-b281-d3c02665658c', 'accept', 'provider', 'The provider accepted the request, and €16.50 was charged.', NULL, '{}', '2027-01-06 12:05:12.778+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (10, '01a2eaac-a8ca-73fd-b281-d3c02665658c', 'handover', 'provider', 'The provider handed the gear over.', NULL, '{}', '2027-01-06 12:05:12.778+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (11, '01a2eaac-a913-750e-bb22-07cc688bde1d', 'request', 'customer', 'The family sent the request, and €16.50 was authorised.', NULL, '{}', '2027-01-06 12:05:12.778+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (12, '01a2eaac-a913-750e-bb22-07cc688bde1d', 'accept', 'provider', 'The provider accepted the request, and €16.50 was charged.', NULL, '{}', '2027-01-06 12:05:12.778+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (13, '01a2eaac-a913-750e-bb22-07cc688bde1d', 'handover', 'provider', 'The provider handed the gear over.', NULL, '{}', '2027-01-06 12:05:12.778+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (14, '01a2eaac-a913-750e-bb22-07cc688bde1d', 'return', 'provider', 'The provider has the gear back.', NULL, '{}', '2027-01-06 12:05:12.778+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (15, '01a2eaac-a913-750e-bb22-07cc688bde1d', 'damage', 'provider', 'The provider reported damage and claims €5.00 of the deposit. Support will decide.', 'A torn seam.', '{}', '2027-01-06 12:05:12.778+00');
INSERT INTO public.orders OVERRIDING SYSTEM VALUE VALUES ('01a2eaac-a78d-757b-8848-cc38fec1cf25', 1, 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', '998e6385-0d46-4d86-8c96-c22752133961', '01a2eaac-a5a7-7738-8615-614d1468fc29', '01a2eaac-a774-73dc-9fe3-feffb283c4dd', 'completed', '2027-01-06', '2027-01-12', '{01a2eaac-a753-768d-9cc5-a6b3e74d7aaf}', true, '[{"kept": {"at": "2027-01-06T12:05:12.778Z", "keepCents": 24400, "chargeCents": 24400, "creditCents": 5600, "refundCents": 0, "depositCents": 5000, "overdueCents": 0, "salePriceCents": 30000, "overdueRentCents": 0, "retainedRentCents": 5600}, "brand": "Sample", "model": "One", "title": "City stroller", "itemId": "01a2eaac-a753-768d-9cc5-a6b3e74d7aaf", "passed": false, "minDays": 1, "category": "stroller", "photoUrl": "/media/25814ea5-6d7e-4c1c-94b9-94093112e409", "reserved": false, "rentCents": 5600, "conditions": "Please wash the sheet.", "creditDays": 7, "depositCents": 5000, "overdueCents": 0, "discountCents": 0, "newPriceCents": 52000, "salePriceCents": 30000, "turnaroundDays": 0, "deliveryFeeCents": 0, "pricePerDayCents": 800, "pricePerWeekCents": null, "pricePerMonthCents": null}]', 'Little Lenders', 'EUR', 'Europe/Berlin', '09:00', 0, NULL, 'any', '', 5600, 0, 560, 6160, 0, 30000, 0, '{"card": "card_ok", "hold": null, "charges": [{"id": "891e72a5-000c-4207-8fc6-eda62d94f63d", "cents": 6160, "refundedCents": 0}, {"id": "c2432c49-135d-43fd-a98d-9d548b4b9d99", "cents": 24400, "refundedCents": 0}], "owedSteps": [], "stepCount": 5, "cardNeeded": false, "paidOutCents": 30000, "authorisation": null, "depositReleased": false, "payoutAccountId": "a84f6ba7-5102-455b-98e3-86557304eca6"}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, NULL, '{}', '{01a2eaac-a7c0-77af-bf35-d23130454a61,01a2eaac-a7e1-750f-9a11-d7dec70b723c,01a2eaac-a80f-705d-aee4-2c5dc990eb4e}', '2027-01-06 12:05:12.778+00', '2027-01-06 12:05:12.778+00', '2027-01-06 14:05:12.778+00', '2027-01-04 08:00:00+00', '2027-01-06 12:05:12.778+00', NULL, '2027-01-06 12:05:12.778+00', 0);
INSERT INTO public.orders OVERRIDING SYSTEM VALUE VALUES ('01a2eaac-a86c-7219-91ea-9ca3fe2245a9', 2, 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', '998e6385-0d46-4d86-8c96-c22752133961', '01a2eaac-a5a7-7738-8615-614d1468fc29', '01a2eaac-a85e-76cc-968b-13b80e5435a9', 'requested', '2027-01-11', '2027-01-13', '{01a2eaac-a850-762a-a633-10c4e2598418}', false, '[{"kept": null, "brand": null, "model": null, "title": "Travel cot", "itemId": "01a2eaac-a850-762a-a633-10c4e2598418", "passed": false, "minDays": 1, "category": "cot", "photoUrl": "/media/25814ea5-6d7e-4c1c-94b9-94093112e409", "reserved": false, "rentCents": 1500, "conditions": "Please wash the sheet.", "creditDays": 7, "depositCents": 2000, "overdueCents": 0, "discountCents": 0, "newPriceCents": null, "salePriceCents": null, "turnaroundDays": 0, "deliveryFeeCents": 0, "pricePerDayCents": 500, "pricePerWeekCents": null, "pricePerMonthCents": null}]', 'Little Lenders', 'EUR', 'Europe/Berlin', '09:00', 0, NULL, 'any', '', 1500, 0, 150, 1650, 2000, 1500, 0, '{"card": "card_ok", "hold": null, "charges": [], "owedSteps": [], "stepCount": 0, "cardNeeded": false, "paidOutCents": 0, "authorisation": {"id": "62f6e511-b935-438f-8d09-833fbd9f75a4", "cents": 1650}, "depositReleased": false, "payoutAccountId": "a84f6ba7-5102-455b-98e3-86557304eca6"}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, NULL, '{}', '{}', '2027-01-06 12:05:12.778+00', '2027-01-06 12:05:12.778+00', '2027-01-07 12:05:12.778+00', '2027-01-09 08:00:00+00', NULL, NULL, NULL, 0);
INSERT INTO public.orders OVERRIDING SYSTEM VALUE VALUES ('01a2eaac-a891-76d7-ae06-0af02fb664f0', 3, 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', '998e6385-0d46-4d86-8c96-c22752133961', '01a2eaac-a5a7-7738-8615-614d1468fc29', '01a2eaac-a885-71d6-aca5-61dc04e1faae', 'accepted', '2027-01-11', '2027-01-13', '{01a2eaac-a877-71ca-b4e8-1ac3e3594652}', false, '[{"kept": null, "brand": null, "model": null, "title": "Travel cot", "itemId": "01a2eaac-a877-71ca-b4e8-1ac3e3594652", "passed": false, "minDays": 1, "category": "cot", "photoUrl": "/media/25814ea5-6d7e-4c1c-94b9-94093112e409", "reserved": false, "rentCents": 1500, "conditions": "Please wash the sheet.", "creditDays": 7, "depositCents": 2000, "overdueCents": 0, "discountCents": 0, "newPriceCents": null, "salePriceCents": null, "turnaroundDays": 0, "deliveryFeeCents": 0, "pricePerDayCents": 500, "pricePerWeekCents": null, "pricePerMonthCents": null}]', 'Little Lenders', 'EUR', 'Europe/Berlin', '09:00', 0, NULL, 'any', '', 1500, 0, 150, 1650, 2000, 1500, 0, '{"card": "card_ok", "hold": {"id": "e8978ad8-6fbe-4854-a1c2-2f92422ee1b5", "cents": 2000, "expiresAt": "2027-01-13T12:05:12.778Z"}, "charges": [{"id": "2873eb48-88ba-4d70-924d-c31eabf5a862", "cents": 1650, "refundedCents": 0}], "owedSteps": [], "stepCount": 2, "cardNeeded": false, "paidOutCents": 0, "authorisation": null, "depositReleased": false, "payoutAccountId": "a84f6ba7-5102-455b-98e3-86557304eca6"}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, NULL, '{}', '{01a2eaac-a89a-70c8-851f-6ee5d07c61d0}', '2027-01-06 12:05:12.778+00', '2027-01-06 12:05:12.778+00', '2027-01-07 12:05:12.778+00', '2027-01-09 08:00:00+00', '2027-01-06 12:05:12.778+00', NULL, NULL, 0);
INSERT INTO public.orders OVERRIDING SYSTEM VALUE VALUES ('01a2eaac-a8ca-73fd-b281-d3c02665658c', 4, 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', '998e6385-0d46-4d86-8c96-c22752133961', '01a2eaac-a5a7-7738-8615-614d1468fc29', '01a2eaac-a8bd-74bc-a108-ceaf3e69f287', 'active', '2027-01-06', '2027-01-08', '{01a2eaac-a8b0-73b1-9973-c4eb75aaef97}', false, '[{"kept": null, "brand": null, "model": null, "title": "Travel cot", "itemId": "01a2eaac-a8b0-73b1-9973-c4eb75aaef97", "passed": false, "minDays": 1, "category": "cot", "photoUrl": "/media/25814ea5-6d7e-4c1c-94b9-94093112e409", "reserved": false, "rentCents": 1500, "conditions": "Please wash the sheet.", "creditDays": 7, "depositCents": 2000, "overdueCents": 0, "discountCents": 0, "newPriceCents": null, "salePriceCents": null, "turnaroundDays": 0, "deliveryFeeCents": 0, "pricePerDayCents": 500, "pricePerWeekCents": null, "pricePerMonthCents": null}]', 'Little Lenders', 'EUR', 'Europe/Berlin', '09:00', 0, NULL, 'any', '', 1500, 0, 150, 1650, 2000, 1500, 0, '{"card": "card_ok", "hold": {"id": "c89dea2c-d5f7-4ff7-bd98-d2819130265f", "cents": 2000, "expiresAt": "2027-01-13T12:05:12.778Z"}, "charges": [{"id": "27de7033-37cb-464d-917a-d9f753a7ed1d", "cents": 1650, "refundedCents": 0}], "owedSteps": [], "stepCount": 2, "cardNeeded": false, "paidOutCents": 0, "authorisation": null, "depositReleased": false, "payoutAccountId": "a84f6ba7-5102-455b-98e3-86557304eca6"}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, NULL, '{}', '{01a2eaac-a8d2-721b-9978-57c01860f5e4,01a2eaac-a8e6-7408-8404-2cdd46841e05}', '2027-01-06 12:05:12.778+00', '2027-01-06 12:05:12.778+00', '2027-01-06 14:05:12.778+00', '2027-01-04 08:00:00+00', '2027-01-06 12:05:12.778+00', NULL, NULL, 0);
INSERT INTO public.orders OVERRIDING SYSTEM VALUE VALUES ('01a2eaac-a913-750e-bb22-07cc688bde1d', 5, 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', '998e6385-0d46-4d86-8c96-c22752133961', '01a2eaac-a5a7-7738-8615-614d1468fc29', '01a2eaac-a905-776b-a375-55d7c69b5da0', 'returned', '2027-01-06', '2027-01-08', '{01a2eaac-a8f6-74d8-bb30-8fb86ec02a43}', false, '[{"kept": null, "brand": null, "model": null, "title": "Travel cot", "itemId": "01a2eaac-a8f6-74d8-bb30-8fb86ec02a43", "passed": false, "minDays": 1, "category": "cot", "photoUrl": "/media/25814ea5-6d7e-4c1c-94b9-94093112e409", "reserved": false, "rentCents": 1500, "conditions": "Please wash the sheet.", "creditDays": 7, "depositCents": 2000, "overdueCents": 0, "discountCents": 0, "newPriceCents": null, "salePriceCents": null, "turnaroundDays": 0, "deliveryFeeCents": 0, "pricePerDayCents": 500, "pricePerWeekCents": null, "pricePerMonthCents": null}]', 'Little Lenders', 'EUR', 'Europe/Berlin', '09:00', 0, NULL, 'any', '', 1500, 0, 150, 1650, 2000, 1500, 0, '{"card": "card_ok", "hold": {"id": "78ec40f8-0297-4484-8ebe-f8b844561f95", "cents": 2000, "expiresAt": "2027-01-13T12:05:12.778Z"}, "charges": [{"id": "3ed932bf-1bad-4e9d-9ab5-1106ca7709ce", "cents": 1650, "refundedCents": 0}], "owedSteps": [], "stepCount": 2, "cardNeeded": false, "paidOutCents": 0, "authorisation": null, "depositReleased": false, "payoutAccountId": "a84f6ba7-5102-455b-98e3-86557304eca6"}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, '2027-01-06', '{}', '{01a2eaac-a91c-776a-aa6b-c6de7d8e0fd2,01a2eaac-a930-730a-b607-18ccc7b0bb38,01a2eaac-a93b-723b-8525-1274b962fbf4,01a2eaac-a946-71db-a75d-36467ce7c9e1}', '2027-01-06 12:05:12.778+00', '2027-01-06 12:05:12.778+00', '2027-01-06 14:05:12.778+00', '2027-01-04 08:00:00+00', '2027-01-06 12:05:12.778+00', '2027-01-06 12:05:12.778+00', NULL, 0);
INSERT INTO public.payment_intents VALUES ('01a2eaac-a774-73dc-9fe3-feffb283c4dd', 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', '4fb423b5-8ca4-5cb1-bcb9-d6c271046d51', 6160, 'EUR', 'card_ok', '{"id": "891e72a5-000c-4207-8fc6-eda62d94f63d", "expiresAt": "2027-01-13T12:05:12.778Z"}', 'used');
INSERT INTO public.payment_intents VALUES ('01a2eaac-a85e-76cc-968b-13b80e5435a9', 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', 'd3247894-e046-59bf-92fd-a776a0dd08e8', 1650, 'EUR', 'card_ok', '{"id": "62f6e511-b935-438f-8d09-833fbd9f75a4", "expiresAt": "2027-01-13T12:05:12.778Z"}', 'used');
INSERT INTO public.payment_intents VALUES ('01a2eaac-a885-71d6-aca5-61dc04e1faae', 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', 'bb9991ec-2a6f-52a7-832f-41947081f048', 1650, 'EUR', 'card_ok', '{"id": "2873eb48-88ba-4d70-924d-c31eabf5a862", "expiresAt": "2027-01-13T12:05:12.778Z"}', 'used');
INSERT INTO public.payment_intents VALUES ('01a2eaac-a8bd-74bc-a108-ceaf3e69f287', 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', '91a67229-8931-500a-bac9-2afdd417bb9b', 1650, 'EUR', 'card_ok', '{"id": "27de7033-37cb-464d-917a-d9f753a7ed1d", "expiresAt": "2027-01-13T12:05:12.778Z"}', 'used');
INSERT INTO public.payment_intents VALUES ('01a2eaac-a905-776b-a375-55d7c69b5da0', 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', '74c8db6e-d728-5cc2-8f9b-f0bc61d0706d', 1650, 'EUR', 'card_ok', '{"id": "3ed932bf-1bad-4e9d-9ab5-1106ca7709ce", "expiresAt": "2027-01-13T12:05:12.778Z"}', 'used');
INSERT INTO public.photo_sweep VALUES (true, NULL, '1970-01-01 00:00:00+00');
INSERT INTO public.push_tokens VALUES ('0c6001ac-9958-49d9-ac87-2195c30e586f', 'sample', 'ios');
INSERT INTO public.rate_counts VALUES ('uploads 998e6385-0d46-4d86-8c96-c22752133961', '2027-01-06 11:06:13.076+00', 1);
INSERT INTO public.rate_counts VALUES ('cards de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', '2027-01-06 11:06:13.33+00', 5);
INSERT INTO public.rate_counts VALUES ('general 127.0.0.1', '2027-01-06 11:06:13.758+00', 1);
INSERT INTO public.rate_counts VALUES ('general 1e59a49f-d5cd-470e-b327-e86df74a796d', '2027-01-06 11:06:13.758+00', 1);
INSERT INTO public.rate_counts VALUES ('general 998e6385-0d46-4d86-8c96-c22752133961', '2027-01-06 11:06:13.758+00', 14);
INSERT INTO public.rate_counts VALUES ('general de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', '2027-01-06 11:06:13.758+00', 11);
INSERT INTO public.rate_counts VALUES ('uploads de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', '2027-01-06 11:06:13.851+00', 1);
INSERT INTO public.rate_counts VALUES ('sign-in 127.0.0.1', '2027-01-06 11:06:12.819+00', 5);
INSERT INTO public.reviews OVERRIDING SYSTEM VALUE VALUES ('4b6cd9c1-0527-570c-8cbe-29f71db76375', 1, '01a2eaac-a78d-757b-8848-cc38fec1cf25', 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', '01a2eaac-a5a7-7738-8615-614d1468fc29', 4, 'Schön 🧸', '2027-01-06 12:05:12.778+00');
INSERT INTO public.sandbox_accounts VALUES ('a84f6ba7-5102-455b-98e3-86557304eca6', '01a2eaac-a5a7-7738-8615-614d1468fc29:EUR', 'd793e65a-2a42-4e8d-b2a1-7ceb6715404e', 'http://127.0.0.1:33739/stores/01a2eaac-a5a7-7738-8615-614d1468fc29/payout-return', true);
INSERT INTO public.sandbox_payments VALUES ('891e72a5-000c-4207-8fc6-eda62d94f63d', '01a2eaac-a774-73dc-9fe3-feffb283c4dd:authorise', '01a2eaac-a774-73dc-9fe3-feffb283c4dd', 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', 'card_ok', 'authorise', 'EUR', false, 0, 6160, 0, '{01a2eaac-a78d-757b-8848-cc38fec1cf25:2}', '2027-01-13 12:05:12.778+00');
INSERT INTO public.sandbox_payments VALUES ('c2432c49-135d-43fd-a98d-9d548b4b9d99', '01a2eaac-a78d-757b-8848-cc38fec1cf25:3', '01a2eaac-a774-73dc-9fe3-feffb283c4dd', 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', 'card_ok', 'charge', 'EUR', false, 0, 24400, 0, '{}', '2027-01-13 12:05:12.778+00');
INSERT INTO public.sandbox_payments VALUES ('267fe01c-f4b6-4e04-a482-da7e13d11000', '01a2eaac-a78d-757b-8848-cc38fec1cf25:1', '01a2eaac-a774-73dc-9fe3-feffb283c4dd', 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', 'card_ok', 'hold', 'EUR', false, 0, 0, 0, '{01a2eaac-a78d-757b-8848-cc38fec1cf25:4}', '2027-01-13 12:05:12.778+00');
INSERT INTO public.sandbox_payments VALUES ('62f6e511-b935-438f-8d09-833fbd9f75a4', '01a2eaac-a85e-76cc-968b-13b80e5435a9:authorise', '01a2eaac-a85e-76cc-968b-13b80e5435a9', 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', 'card_ok', 'authorise', 'EUR', false, 1650, 0, 0, '{}', '2027-01-13 12:05:12.778+00');
INSERT INTO public.sandbox_payments VALUES ('e8978ad8-6fbe-4854-a1c2-2f92422ee1b5', '01a2eaac-a891-76d7-ae06-0af02fb664f0:1', '01a2eaac-a885-71d6-aca5-61dc04e1faae', 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', 'card_ok', 'hold', 'EUR', false, 2000, 0, 0, '{}', '2027-01-13 12:05:12.778+00');
INSERT INTO public.sandbox_payments VALUES ('2873eb48-88ba-4d70-924d-c31eabf5a862', '01a2eaac-a885-71d6-aca5-61dc04e1faae:authorise', '01a2eaac-a885-71d6-aca5-61dc04e1faae', 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', 'card_ok', 'authorise', 'EUR', false, 0, 1650, 0, '{01a2eaac-a891-76d7-ae06-0af02fb664f0:2}', '2027-01-13 12:05:12.778+00');
INSERT INTO public.sandbox_payments VALUES ('c89dea2c-d5f7-4ff7-bd98-d2819130265f', '01a2eaac-a8ca-73fd-b281-d3c02665658c:1', '01a2eaac-a8bd-74bc-a108-ceaf3e69f287', 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', 'card_ok', 'hold', 'EUR', false, 2000, 0, 0, '{}', '2027-01-13 12:05:12.778+00');
INSERT INTO public.sandbox_payments VALUES ('27de7033-37cb-464d-917a-d9f753a7ed1d', '01a2eaac-a8bd-74bc-a108-ceaf3e69f287:authorise', '01a2eaac-a8bd-74bc-a108-ceaf3e69f287', 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', 'card_ok', 'authorise', 'EUR', false, 0, 1650, 0, '{01a2eaac-a8ca-73fd-b281-d3c02665658c:2}', '2027-01-13 12:05:12.778+00');
INSERT INTO public.sandbox_payments VALUES ('78ec40f8-0297-4484-8ebe-f8b844561f95', '01a2eaac-a913-750e-bb22-07cc688bde1d:1', '01a2eaac-a905-776b-a375-55d7c69b5da0', 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', 'card_ok', 'hold', 'EUR', false, 2000, 0, 0, '{}', '2027-01-13 12:05:12.778+00');
INSERT INTO public.sandbox_payments VALUES ('3ed932bf-1bad-4e9d-9ab5-1106ca7709ce', '01a2eaac-a905-776b-a375-55d7c69b5da0:authorise', '01a2eaac-a905-776b-a375-55d7c69b5da0', 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', 'card_ok', 'authorise', 'EUR', false, 0, 1650, 0, '{01a2eaac-a913-750e-bb22-07cc688bde1d:2}', '2027-01-13 12:05:12.778+00');
INSERT INTO public.sandbox_payouts VALUES ('01a2eaac-a78d-757b-8848-cc38fec1cf25:5', '01a2eaac-a774-73dc-9fe3-feffb283c4dd', 'a84f6ba7-5102-455b-98e3-86557304eca6', 30000, 'EUR');
INSERT INTO public.sessions VALUES ('adb79ac6-f1f6-4ec0-8bf9-3c5046ab219a', '1e59a49f-d5cd-470e-b327-e86df74a796d', '2027-04-06 11:05:12.831+00');
INSERT INTO public.sessions VALUES ('26325989-f566-4290-b29c-6cbc167e0306', '998e6385-0d46-4d86-8c96-c22752133961', '2027-04-06 11:05:12.861+00');
INSERT INTO public.sessions VALUES ('0c6001ac-9958-49d9-ac87-2195c30e586f', 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', '2027-04-06 11:05:13.053+00');
INSERT INTO public.sessions VALUES ('97031b5c-f859-4b87-88b3-fb3f2082deb5', '998e6385-0d46-4d86-8c96-c22752133961', '2027-04-06 11:05:13.906+00');
INSERT INTO public.sessions VALUES ('b0911140-2745-4d40-bed2-4cf0afe07f4b', 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', '2027-04-06 11:05:13.995+00');
INSERT INTO public.stored_values VALUES ('mode', 'sandbox');
INSERT INTO public.stored_values VALUES ('sandbox-clock', '2027-01-06T12:05:12.778Z');
INSERT INTO public.stores VALUES ('01a2eaac-a5a7-7738-8615-614d1468fc29', '998e6385-0d46-4d86-8c96-c22752133961', 'Little Lenders', 'Gear that our twins have outgrown.', '', 52.52, 13.405, 'Example Street 1', 52.5195, 13.40784, 'Berlin', 'DE', 'EUR', 'Europe/Berlin', 0, '09:00', 10, '[]', 'a84f6ba7-5102-455b-98e3-86557304eca6', 'active', 4, 1, '2027-01-06 12:05:12.778+00', DEFAULT, DEFAULT, 500, NULL, NULL);
INSERT INTO public.trial_candidates OVERRIDING SYSTEM VALUE VALUES ('2f606d3a-5faa-4876-b46c-adff7b1d19d1', 1, 'f61be6bb-e6d2-4e33-91fb-e8701fe64e30', '01a2eaac-a78d-757b-8848-cc38fec1cf25', '01a2eaac-a753-768d-9cc5-a6b3e74d7aaf', 'keep', NULL);
INSERT INTO public.trial_entries OVERRIDING SYSTEM VALUE VALUES ('2f606d3a-5faa-4876-b46c-adff7b1d19d1', '4af24993-dd14-4583-8bc2-5544aa82c7b7', 1, 'bbefb47b-d659-4b16-ad6b-596e709a1d98', 4, '', '{}', '2027-01-06 12:05:12.778+00');
INSERT INTO public.trials OVERRIDING SYSTEM VALUE VALUES ('f61be6bb-e6d2-4e33-91fb-e8701fe64e30', 1, 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', 'stroller', 'Which stroller suits our days?', '[{"id": "bbefb47b-d659-4b16-ad6b-596e709a1d98", "label": "Fits the car", "mustHave": true}, {"id": "cba83cfe-5859-4b0b-8c2c-dfffdfe6439a", "label": "Folds with one hand", "mustHave": false}, {"id": "32703dba-6128-4cf1-9836-f439f6aabba0", "label": "Our child sleeps in it", "mustHave": false}, {"id": "a045938a-9199-4d88-8d00-5a866c22a772", "label": "Kerbs and stairs", "mustHave": false}, {"id": "b3cf08c5-fdbb-425e-9544-dcaebfd76be1", "label": "Handle suits everyone who pushes", "mustHave": false}, {"id": "1de344ab-52c9-4c51-a341-6f6910f07361", "label": "Basket takes the shopping", "mustHave": false}]', 'keep', '2027-01-06 12:05:12.778+00');
INSERT INTO public.users VALUES ('1e59a49f-d5cd-470e-b327-e86df74a796d', NULL, 'parent 025f15fe', 'Parent 025f15fe', NULL, '', NULL, true, '2027-01-06 11:05:12.829+00', NULL);
INSERT INTO public.users VALUES ('998e6385-0d46-4d86-8c96-c22752133961', NULL, 'sample provider', 'Sample provider', NULL, '', NULL, true, '2027-01-06 12:05:12.778+00', NULL);
INSERT INTO public.users VALUES ('de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', NULL, 'sample family', 'Sample family', NULL, '', NULL, true, '2027-01-06 12:05:12.778+00', NULL);
INSERT INTO public.verdicts VALUES ('sample', 'one', 'de1d4bbe-24e0-4ffe-9a54-4c7db1e6458b', true, '0-6m', '2027-01-06 12:05:12.778+00');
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

