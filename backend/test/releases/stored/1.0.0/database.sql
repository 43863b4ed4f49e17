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
INSERT INTO public.blocked_ranges VALUES ('fac9c87a-2283-4120-8e25-ac7e22b822bc', '01a2e9eb-d780-77e8-af25-f119d1b94dd4', '2027-01-11', '2027-01-13', 'order', '01a2e9eb-d7ba-7098-a2ca-db8692feeab7', false);
INSERT INTO public.blocked_ranges VALUES ('e11aaadf-ec88-4beb-a5d4-9fac67bd3de7', '01a2e9eb-d800-728a-896a-3c1a6f6b5f59', '2027-01-06', '2027-01-08', 'order', '01a2e9eb-d81d-7118-bb7b-2f9a33540876', false);
INSERT INTO public.blocked_ranges VALUES ('e5e4b090-38bb-48c9-bb0c-235e19d57217', '01a2e9eb-2316-776a-a41f-4006bc1eba1e', '2027-02-15', '2027-02-17', 'owner', NULL, false);
INSERT INTO public.community_totals VALUES ('4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', 'EUR', 1, 21440);
INSERT INTO public.community_totals VALUES ('DE/Berlin', 'EUR', 1, 21440);
INSERT INTO public.conversations VALUES ('2031cd6f-f71f-4160-944f-039dcd161205', '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', 'f7fa113d-62b8-487a-b54d-bc98d31e03ea', '01a2e9eb-204b-717a-bee5-3714530a0638', '01a2e9eb-2288-738a-9580-4b1d56344183', 2, '2027-01-06 08:33:50.214+00', 2, 0, 2);
INSERT INTO public.damage_reports VALUES ('01a2e9eb-d8e0-74e3-bdf6-abf5dc706069', '01a2e9eb-d884-752a-acb2-2e8233e17840', false, 'A torn seam.', '{}', 500, NULL, NULL, false, 'open', '2027-01-06 08:33:50.214+00');
INSERT INTO public.deadlines VALUES ('trial_decision', '01a2e9eb-2288-738a-9580-4b1d56344183', '2027-01-11 08:00:00+00', NULL);
INSERT INTO public.deadlines VALUES ('order', '01a2e9eb-d75f-7369-95c9-4058d5ac9783', '2027-01-07 05:33:50.214+00', NULL);
INSERT INTO public.deadlines VALUES ('order', '01a2e9eb-d7ba-7098-a2ca-db8692feeab7', '2027-01-10 08:00:00+00', NULL);
INSERT INTO public.deadlines VALUES ('order', '01a2e9eb-d81d-7118-bb7b-2f9a33540876', '2027-01-07 08:00:00+00', NULL);
INSERT INTO public.deadlines VALUES ('order', '01a2e9eb-d884-752a-acb2-2e8233e17840', '2027-01-12 08:33:50.214+00', NULL);
INSERT INTO public.idempotency_keys VALUES ('4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', 'sample', '239df55284a86ee3bd29e5a3ad58d07be7697ecbc07989b6628a3e1dbfbb3395', '{"body": {"id": "ef527a73-c967-5e96-8cf8-3dd1f0b4865d", "stars": 4, "comment": "Schön 🧸", "orderId": "01a2e9eb-2288-738a-9580-4b1d56344183", "storeId": "01a2e9eb-204b-717a-bee5-3714530a0638", "createdAt": "2027-01-06T08:33:50.214Z", "customerId": "4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c"}}', '2027-01-06 07:33:50.987981+00');
INSERT INTO public.items VALUES ('01a2e9eb-2248-70ff-8b37-2d326da2c9a2', '01a2e9eb-204b-717a-bee5-3714530a0638', 'City stroller', 'Folds into its own bag.', '{/media/2945ba30-e527-4ccc-8d54-cc50ada0d409}', 0, 'stroller', 'Sample', 'One', 'sample', 'one', NULL, NULL, '0-6m', NULL, '{mobility}', 'EUR', 800, NULL, NULL, 1, 0, 5000, 'Please wash the sheet.', false, 0, 30000, 7, 52000, NULL, true, false, NULL, 'sold', '2027-01-06 08:33:50.214+00', DEFAULT, 5250134);
INSERT INTO public.items VALUES ('01a2e9eb-2316-776a-a41f-4006bc1eba1e', '01a2e9eb-204b-717a-bee5-3714530a0638', 'Travel cot', 'Folds into its own bag.', '{/media/2945ba30-e527-4ccc-8d54-cc50ada0d409}', 0, 'cot', NULL, NULL, NULL, NULL, NULL, NULL, '0-6m', NULL, '{sleep,travel}', 'EUR', 500, NULL, NULL, 1, 0, 2000, 'Please wash the sheet.', false, 0, NULL, 7, NULL, NULL, true, false, NULL, 'active', '2027-01-06 08:33:50.214+00', DEFAULT, 5250134);
INSERT INTO public.items VALUES ('01a2e9eb-d780-77e8-af25-f119d1b94dd4', '01a2e9eb-204b-717a-bee5-3714530a0638', 'Travel cot', 'Folds into its own bag.', '{/media/2945ba30-e527-4ccc-8d54-cc50ada0d409}', 0, 'cot', NULL, NULL, NULL, NULL, NULL, NULL, '0-6m', NULL, '{sleep,travel}', 'EUR', 500, NULL, NULL, 1, 0, 2000, 'Please wash the sheet.', false, 0, NULL, 7, NULL, NULL, true, false, NULL, 'active', '2027-01-06 08:33:50.214+00', DEFAULT, 5250134);
INSERT INTO public.items VALUES ('01a2e9eb-d800-728a-896a-3c1a6f6b5f59', '01a2e9eb-204b-717a-bee5-3714530a0638', 'Travel cot', 'Folds into its own bag.', '{/media/2945ba30-e527-4ccc-8d54-cc50ada0d409}', 0, 'cot', NULL, NULL, NULL, NULL, NULL, NULL, '0-6m', NULL, '{sleep,travel}', 'EUR', 500, NULL, NULL, 1, 0, 2000, 'Please wash the sheet.', false, 0, NULL, 7, NULL, NULL, true, false, '2027-01-08', 'active', '2027-01-06 08:33:50.214+00', DEFAULT, 5250134);
INSERT INTO public.items VALUES ('01a2e9eb-d850-7175-ba65-69390fa6b67b', '01a2e9eb-204b-717a-bee5-3714530a0638', 'Travel cot', 'Folds into its own bag.', '{/media/2945ba30-e527-4ccc-8d54-cc50ada0d409}', 0, 'cot', NULL, NULL, NULL, NULL, NULL, NULL, '0-6m', NULL, '{sleep,travel}', 'EUR', 500, NULL, NULL, 1, 0, 2000, 'Please wash the sheet.', false, 0, NULL, 7, NULL, NULL, true, false, NULL, 'active', '2027-01-06 08:33:50.214+00', DEFAULT, 5250134);
INSERT INTO public.listeners VALUES (31628);
INSERT INTO public.media VALUES ('2945ba30-e527-4ccc-8d54-cc50ada0d409', 'f7fa113d-62b8-487a-b54d-bc98d31e03ea', 'public', '{}', '2027-01-06 08:33:50.214+00');
INSERT INTO public.media VALUES ('a899c6ea-3645-4b21-a7b9-830a711382fa', '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', 'private', '{f7fa113d-62b8-487a-b54d-bc98d31e03ea}', '2027-01-06 08:33:50.214+00');
INSERT INTO public.messages VALUES ('2031cd6f-f71f-4160-944f-039dcd161205', 1, 'fe6441d7-b8e4-4460-9540-742a51d7a9e5', '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', '6f320347-d79a-4d5d-8793-b8a2622bb6cf', 'Two lines
and a '' quote', NULL, '2027-01-06 08:33:50.214+00');
INSERT INTO public.messages VALUES ('2031cd6f-f71f-4160-944f-039dcd161205', 2, '54e4f2e9-8080-4d4b-a969-8313b5441ff1', '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', '54ec3122-42fb-480e-b1c6-3cdab431a74d', NULL, '/media/a899c6ea-3645-4b21-a7b9-830a711382fa', '2027-01-06 08:33:50.214+00');
INSERT INTO public.migrations VALUES (0, NULL, NULL, NULL);
INSERT INTO public.migrations VALUES (1, 'common', '0e64bc02e092a9f545781141855336e3', '2027-01-06 07:33:49.769+00');
INSERT INTO public.migrations VALUES (2, 'users', '5ebc8a94f26e79337e0bc76cab53a9f6', '2027-01-06 07:33:49.771+00');
INSERT INTO public.migrations VALUES (3, 'auth-media', '57458bfebdac2dca2fd80afbcfa2236f', '2027-01-06 07:33:49.776+00');
INSERT INTO public.migrations VALUES (4, 'notifications', '4c7c14c3f4979832d19b8cf2583921bc', '2027-01-06 07:33:49.783+00');
INSERT INTO public.migrations VALUES (5, 'stores', 'ba2bb0a2e6bb0651378eceae4289b1ee', '2027-01-06 07:33:49.786+00');
INSERT INTO public.migrations VALUES (6, 'items', 'c1851ffa3e794bb585e9f0593e903fab', '2027-01-06 07:33:49.789+00');
INSERT INTO public.migrations VALUES (7, 'availability', '914457dbc88bae6fd04ca7646ac08f60', '2027-01-06 07:33:49.793+00');
INSERT INTO public.migrations VALUES (8, 'search', '001c24923b9bd5d226f1bb9a2cff8d6f', '2027-01-06 07:33:49.799+00');
INSERT INTO public.migrations VALUES (9, 'payments', '8a8ac3b334a925ca45576233e9c34617', '2027-01-06 07:33:49.801+00');
INSERT INTO public.migrations VALUES (10, 'orders', '9387c18663c47623025c99a2c20cf078', '2027-01-06 07:33:49.81+00');
INSERT INTO public.migrations VALUES (11, 'trials', '931e93e1f8a59dd6dbbf7b01c744710c', '2027-01-06 07:33:49.82+00');
INSERT INTO public.migrations VALUES (12, 'reviews', 'd5694e5314b8e38fd7b70bee31f0c3b4', '2027-01-06 07:33:49.824+00');
INSERT INTO public.migrations VALUES (13, 'chat', 'e42ed29faafa46a9bdc8cb7a618458b7', '2027-01-06 07:33:49.833+00');
INSERT INTO public.migrations VALUES (14, 'sandbox', 'a3e0fe9e0c6edf298819d26e7102769e', '2027-01-06 07:33:49.838+00');
INSERT INTO public.migrations VALUES (15, 'listeners', 'fa8b7638bf764c71a1d2152fa4c051ea', '2027-01-06 07:33:49.843+00');
INSERT INTO public.migrations VALUES (16, 'orders-by-due-day', 'cc506fe3a6e67c648f6fc88afaca6736', '2027-01-06 07:33:49.846+00');
INSERT INTO public.migrations VALUES (17, 'search-areas', '3d16ed6d82031e9c374027ee3775fb69', '2027-01-06 07:33:49.85+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9eb-2290-774d-94fa-e0307883c9ae', 1, 'f7fa113d-62b8-487a-b54d-bc98d31e03ea', 'order_request', 'New trial request', 'City stroller, 6 Jan – 12 Jan. You would earn €56.00.', '{"id": "01a2e9eb-2288-738a-9580-4b1d56344183", "type": "order"}', NULL, '2027-01-06 08:33:50.214+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9eb-22b9-74dd-8e85-871080971a1f', 2, '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', 'order_accept', 'Request accepted', 'City stroller, 6 Jan – 12 Jan. The provider accepted the request, and €61.60 was charged.', '{"id": "01a2e9eb-2288-738a-9580-4b1d56344183", "type": "order"}', NULL, '2027-01-06 08:33:50.214+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9eb-22c9-7132-a7e3-4e9c09841df0', 3, '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', 'order_handover', 'Gear handed over', 'City stroller, 6 Jan – 12 Jan. The provider handed the gear over.', '{"id": "01a2e9eb-2288-738a-9580-4b1d56344183", "type": "order"}', NULL, '2027-01-06 08:33:50.214+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9eb-22ee-715e-9099-91d4976dd77a', 4, 'f7fa113d-62b8-487a-b54d-bc98d31e03ea', 'order_keep', 'Sold', 'City stroller, 6 Jan – 12 Jan. The family kept City stroller for €244.00, after €56.00 of rent counted toward it.', '{"id": "01a2e9eb-2288-738a-9580-4b1d56344183", "type": "order"}', NULL, '2027-01-06 08:33:50.214+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9eb-2312-775b-b3c8-77b37b9ac0ad', 5, 'f7fa113d-62b8-487a-b54d-bc98d31e03ea', 'review', 'A new review', 'A family gave City stroller 4 of 5 stars.', '{"id": "01a2e9eb-2288-738a-9580-4b1d56344183", "type": "order"}', NULL, '2027-01-06 08:33:50.214+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9eb-d761-718d-9d11-7d87a9894daf', 6, 'f7fa113d-62b8-487a-b54d-bc98d31e03ea', 'order_request', 'New request', 'Travel cot, 11 Jan – 13 Jan. You would earn €15.00.', '{"id": "01a2e9eb-d75f-7369-95c9-4058d5ac9783", "type": "order"}', NULL, '2027-01-06 08:33:50.214+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9eb-d7ba-7098-a2ca-dfecf6a3fc8d', 7, 'f7fa113d-62b8-487a-b54d-bc98d31e03ea', 'order_request', 'New request', 'Travel cot, 11 Jan – 13 Jan. You would earn €15.00.', '{"id": "01a2e9eb-d7ba-7098-a2ca-db8692feeab7", "type": "order"}', NULL, '2027-01-06 08:33:50.214+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9eb-d7f0-7076-ab19-018b94132e7a', 8, '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', 'order_accept', 'Request accepted', 'Travel cot, 11 Jan – 13 Jan. The provider accepted the request, and €16.50 was charged.', '{"id": "01a2e9eb-d7ba-7098-a2ca-db8692feeab7", "type": "order"}', NULL, '2027-01-06 08:33:50.214+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9eb-d81e-71f6-adee-2a9d7884573e', 9, 'f7fa113d-62b8-487a-b54d-bc98d31e03ea', 'order_request', 'New request', 'Travel cot, 6 Jan – 8 Jan. You would earn €15.00.', '{"id": "01a2e9eb-d81d-7118-bb7b-2f9a33540876", "type": "order"}', NULL, '2027-01-06 08:33:50.214+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9eb-d835-758e-8d37-59a2c297cedc', 10, '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', 'order_accept', 'Request accepted', 'Travel cot, 6 Jan – 8 Jan. The provider accepted the request, and €16.50 was charged.', '{"id": "01a2e9eb-d81d-7118-bb7b-2f9a33540876", "type": "order"}', NULL, '2027-01-06 08:33:50.214+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9eb-d846-7239-98d2-0251fbcd0487', 11, '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', 'order_handover', 'Gear handed over', 'Travel cot, 6 Jan – 8 Jan. The provider handed the gear over.', '{"id": "01a2e9eb-d81d-7118-bb7b-2f9a33540876", "type": "order"}', NULL, '2027-01-06 08:33:50.214+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9eb-d885-758f-8459-3e6c3692f057', 12, 'f7fa113d-62b8-487a-b54d-bc98d31e03ea', 'order_request', 'New request', 'Travel cot, 6 Jan – 8 Jan. You would earn €15.00.', '{"id": "01a2e9eb-d884-752a-acb2-2e8233e17840", "type": "order"}', NULL, '2027-01-06 08:33:50.214+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9eb-d8b1-74db-b1bc-25a1db3e8c3f', 13, '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', 'order_accept', 'Request accepted', 'Travel cot, 6 Jan – 8 Jan. The provider accepted the request, and €16.50 was charged.', '{"id": "01a2e9eb-d884-752a-acb2-2e8233e17840", "type": "order"}', NULL, '2027-01-06 08:33:50.214+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9eb-d8c2-718c-8c07-4495ea2653ed', 14, '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', 'order_handover', 'Gear handed over', 'Travel cot, 6 Jan – 8 Jan. The provider handed the gear over.', '{"id": "01a2e9eb-d884-752a-acb2-2e8233e17840", "type": "order"}', NULL, '2027-01-06 08:33:50.214+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9eb-d8d1-718e-a342-b00eefe0e7b2', 15, '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', 'order_return', 'Gear returned', 'Travel cot, 6 Jan – 8 Jan. The provider has the gear back.', '{"id": "01a2e9eb-d884-752a-acb2-2e8233e17840", "type": "order"}', NULL, '2027-01-06 08:33:50.214+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9eb-d8e6-77cc-8473-04b21582e2bd', 16, '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', 'order_damage', 'Damage reported', 'Travel cot, 6 Jan – 8 Jan. The provider reported damage and claims €5.00 of the deposit. Support will decide.', '{"id": "01a2e9eb-d884-752a-acb2-2e8233e17840", "type": "order"}', NULL, '2027-01-06 08:33:50.214+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (1, '01a2e9eb-2288-738a-9580-4b1d56344183', 'request', 'customer', 'The family sent the request, and €61.60 was authorised.', NULL, '{}', '2027-01-06 08:33:50.214+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (2, '01a2e9eb-2288-738a-9580-4b1d56344183', 'accept', 'provider', 'The provider accepted the request, and €61.60 was charged.', NULL, '{}', '2027-01-06 08:33:50.214+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (3, '01a2e9eb-2288-738a-9580-4b1d56344183', 'handover', 'provider', 'The provider handed the gear over.', NULL, '{}', '2027-01-06 08:33:50.214+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (4, '01a2e9eb-2288-738a-9580-4b1d56344183', 'keep', 'customer', 'The family kept City stroller for €244.00, after €56.00 of rent counted toward it.', NULL, '{}', '2027-01-06 08:33:50.214+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (5, '01a2e9eb-d75f-7369-95c9-4058d5ac9783', 'request', 'customer', 'The family sent the request, and €16.50 was authorised.', NULL, '{}', '2027-01-06 08:33:50.214+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (6, '01a2e9eb-d7ba-7098-a2ca-db8692feeab7', 'request', 'customer', 'The family sent the request, and €16.50 was authorised.', NULL, '{}', '2027-01-06 08:33:50.214+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (7, '01a2e9eb-d7ba-7098-a2ca-db8692feeab7', 'accept', 'provider', 'The provider accepted the request, and €16.50 was charged.', NULL, '{}', '2027-01-06 08:33:50.214+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (8, '01a2e9eb-d81d-7118-bb7b-2f9a33540876', 'request', 'customer', 'The family sent the request, and €16.50 was authorised.', NULL, '{}', '2027-01-06 08:33:50.214+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (9, '01a2e9eb-d81d-7118-bb7b-2f9a33540876', 'accept', 'provider', 'The provider accepted the request, and €16.50 was charged.', NULL, '{}', '2027-01-06 08:33:50.214+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (10, '01a2e9eb-d81d-7118-bb7b-2f9a33540876', 'handover', 'provider', 'The provider handed the gear over.', NULL, '{}', '2027-01-06 08:33:50.214+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (11, '01a2e9eb-d884-752a-acb2-2e8233e17840', 'request', 'customer', 'The family sent the request, and €16.50 was authorised.', NULL, '{}', '2027-01-06 08:33:50.214+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (12, '01a2e9eb-d884-752a-acb2-2e8233e17840', 'accept', 'provider', 'The provider accepted the request, and €16.50 was charged.', NULL, '{}', '2027-01-06 08:33:50.214+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (13, '01a2e9eb-d884-752a-acb2-2e8233e17840', 'handover', 'provider', 'The provider handed the gear over.', NULL, '{}', '2027-01-06 08:33:50.214+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (14, '01a2e9eb-d884-752a-acb2-2e8233e17840', 'return', 'provider', 'The provider has the gear back.', NULL, '{}', '2027-01-06 08:33:50.214+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (15, '01a2e9eb-d884-752a-acb2-2e8233e17840', 'damage', 'provider', 'The provider reported damage and claims €5.00 of the deposit. Support will decide.', 'A torn seam.', '{}', '2027-01-06 08:33:50.214+00');
INSERT INTO public.orders OVERRIDING SYSTEM VALUE VALUES ('01a2e9eb-2288-738a-9580-4b1d56344183', 1, '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', 'f7fa113d-62b8-487a-b54d-bc98d31e03ea', '01a2e9eb-204b-717a-bee5-3714530a0638', '01a2e9eb-226b-7545-bd69-8b497c94a256', 'completed', '2027-01-06', '2027-01-12', '{01a2e9eb-2248-70ff-8b37-2d326da2c9a2}', true, '[{"kept": {"at": "2027-01-06T08:33:50.214Z", "keepCents": 24400, "chargeCents": 24400, "creditCents": 5600, "refundCents": 0, "depositCents": 5000, "overdueCents": 0, "salePriceCents": 30000, "overdueRentCents": 0, "retainedRentCents": 5600}, "brand": "Sample", "model": "One", "title": "City stroller", "itemId": "01a2e9eb-2248-70ff-8b37-2d326da2c9a2", "passed": false, "minDays": 1, "category": "stroller", "photoUrl": "/media/2945ba30-e527-4ccc-8d54-cc50ada0d409", "reserved": false, "rentCents": 5600, "conditions": "Please wash the sheet.", "creditDays": 7, "depositCents": 5000, "overdueCents": 0, "discountCents": 0, "newPriceCents": 52000, "salePriceCents": 30000, "turnaroundDays": 0, "deliveryFeeCents": 0, "pricePerDayCents": 800, "pricePerWeekCents": null, "pricePerMonthCents": null}]', 'Little Lenders', 'EUR', 'Europe/Berlin', '09:00', 0, NULL, 'any', '', 5600, 0, 560, 6160, 0, 30000, 0, '{"card": "card_ok", "hold": null, "charges": [{"id": "77d439a3-9c5c-46d1-b446-46f9ec90004a", "cents": 6160, "refundedCents": 0}, {"id": "718a7463-c412-46e2-a39f-ac725a6e1971", "cents": 24400, "refundedCents": 0}], "owedSteps": [], "stepCount": 5, "cardNeeded": false, "paidOutCents": 30000, "authorisation": null, "depositReleased": false, "payoutAccountId": "f33f9218-032e-46e8-9dcf-69d19bd7f4fb"}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, NULL, '{}', '{01a2e9eb-22aa-737e-8bf2-e70f7dddc674,01a2e9eb-22c6-73ff-b05b-9bcd716ef6cb,01a2e9eb-22e0-7085-bcd9-dad42059dd11}', '2027-01-06 08:33:50.214+00', '2027-01-06 08:33:50.214+00', '2027-01-06 10:33:50.214+00', '2027-01-04 08:00:00+00', '2027-01-06 08:33:50.214+00', NULL, '2027-01-06 08:33:50.214+00');
INSERT INTO public.orders OVERRIDING SYSTEM VALUE VALUES ('01a2e9eb-d75f-7369-95c9-4058d5ac9783', 2, '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', 'f7fa113d-62b8-487a-b54d-bc98d31e03ea', '01a2e9eb-204b-717a-bee5-3714530a0638', '01a2e9eb-2320-75fc-bc40-32390e2612f6', 'requested', '2027-01-11', '2027-01-13', '{01a2e9eb-2316-776a-a41f-4006bc1eba1e}', false, '[{"kept": null, "brand": null, "model": null, "title": "Travel cot", "itemId": "01a2e9eb-2316-776a-a41f-4006bc1eba1e", "passed": false, "minDays": 1, "category": "cot", "photoUrl": "/media/2945ba30-e527-4ccc-8d54-cc50ada0d409", "reserved": false, "rentCents": 1500, "conditions": "Please wash the sheet.", "creditDays": 7, "depositCents": 2000, "overdueCents": 0, "discountCents": 0, "newPriceCents": null, "salePriceCents": null, "turnaroundDays": 0, "deliveryFeeCents": 0, "pricePerDayCents": 500, "pricePerWeekCents": null, "pricePerMonthCents": null}]', 'Little Lenders', 'EUR', 'Europe/Berlin', '09:00', 0, NULL, 'any', '', 1500, 0, 150, 1650, 2000, 1500, 0, '{"card": "card_ok", "hold": null, "charges": [], "owedSteps": [], "stepCount": 0, "cardNeeded": false, "paidOutCents": 0, "authorisation": {"id": "854de8e1-9718-48f5-8c02-46f40cc770c4", "cents": 1650}, "depositReleased": false, "payoutAccountId": "f33f9218-032e-46e8-9dcf-69d19bd7f4fb"}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, NULL, '{}', '{}', '2027-01-06 08:33:50.214+00', '2027-01-06 08:33:50.214+00', '2027-01-07 08:33:50.214+00', '2027-01-09 08:00:00+00', NULL, NULL, NULL);
INSERT INTO public.orders OVERRIDING SYSTEM VALUE VALUES ('01a2e9eb-d7ba-7098-a2ca-db8692feeab7', 3, '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', 'f7fa113d-62b8-487a-b54d-bc98d31e03ea', '01a2e9eb-204b-717a-bee5-3714530a0638', '01a2e9eb-d79b-7376-a191-ac9874b27367', 'accepted', '2027-01-11', '2027-01-13', '{01a2e9eb-d780-77e8-af25-f119d1b94dd4}', false, '[{"kept": null, "brand": null, "model": null, "title": "Travel cot", "itemId": "01a2e9eb-d780-77e8-af25-f119d1b94dd4", "passed": false, "minDays": 1, "category": "cot", "photoUrl": "/media/2945ba30-e527-4ccc-8d54-cc50ada0d409", "reserved": false, "rentCents": 1500, "conditions": "Please wash the sheet.", "creditDays": 7, "depositCents": 2000, "overdueCents": 0, "discountCents": 0, "newPriceCents": null, "salePriceCents": null, "turnaroundDays": 0, "deliveryFeeCents": 0, "pricePerDayCents": 500, "pricePerWeekCents": null, "pricePerMonthCents": null}]', 'Little Lenders', 'EUR', 'Europe/Berlin', '09:00', 0, NULL, 'any', '', 1500, 0, 150, 1650, 2000, 1500, 0, '{"card": "card_ok", "hold": {"id": "e88f76b2-3d1b-42a7-bb76-d3a4b821a7e8", "cents": 2000, "expiresAt": "2027-01-13T08:33:50.214Z"}, "charges": [{"id": "9edc6608-9796-4564-bbc2-60e0b431d6df", "cents": 1650, "refundedCents": 0}], "owedSteps": [], "stepCount": 2, "cardNeeded": false, "paidOutCents": 0, "authorisation": null, "depositReleased": false, "payoutAccountId": "f33f9218-032e-46e8-9dcf-69d19bd7f4fb"}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, NULL, '{}', '{01a2e9eb-d7d4-762c-bfc2-347016b9019f}', '2027-01-06 08:33:50.214+00', '2027-01-06 08:33:50.214+00', '2027-01-07 08:33:50.214+00', '2027-01-09 08:00:00+00', '2027-01-06 08:33:50.214+00', NULL, NULL);
INSERT INTO public.orders OVERRIDING SYSTEM VALUE VALUES ('01a2e9eb-d81d-7118-bb7b-2f9a33540876', 4, '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', 'f7fa113d-62b8-487a-b54d-bc98d31e03ea', '01a2e9eb-204b-717a-bee5-3714530a0638', '01a2e9eb-d80f-70c9-952f-3655cafff523', 'active', '2027-01-06', '2027-01-08', '{01a2e9eb-d800-728a-896a-3c1a6f6b5f59}', false, '[{"kept": null, "brand": null, "model": null, "title": "Travel cot", "itemId": "01a2e9eb-d800-728a-896a-3c1a6f6b5f59", "passed": false, "minDays": 1, "category": "cot", "photoUrl": "/media/2945ba30-e527-4ccc-8d54-cc50ada0d409", "reserved": false, "rentCents": 1500, "conditions": "Please wash the sheet.", "creditDays": 7, "depositCents": 2000, "overdueCents": 0, "discountCents": 0, "newPriceCents": null, "salePriceCents": null, "turnaroundDays": 0, "deliveryFeeCents": 0, "pricePerDayCents": 500, "pricePerWeekCents": null, "pricePerMonthCents": null}]', 'Little Lenders', 'EUR', 'Europe/Berlin', '09:00', 0, NULL, 'any', '', 1500, 0, 150, 1650, 2000, 1500, 0, '{"card": "card_ok", "hold": {"id": "c5f98310-09b4-4b37-8ab1-09457e70b37b", "cents": 2000, "expiresAt": "2027-01-13T08:33:50.214Z"}, "charges": [{"id": "cebc6b9e-ad81-478f-8eb7-e4b8d66d0609", "cents": 1650, "refundedCents": 0}], "owedSteps": [], "stepCount": 2, "cardNeeded": false, "paidOutCents": 0, "authorisation": null, "depositReleased": false, "payoutAccountId": "f33f9218-032e-46e8-9dcf-69d19bd7f4fb"}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, NULL, '{}', '{01a2e9eb-d828-7009-8946-e49d1d12d8a5,01a2e9eb-d842-7543-8d73-5cf8adb9e01d}', '2027-01-06 08:33:50.214+00', '2027-01-06 08:33:50.214+00', '2027-01-06 10:33:50.214+00', '2027-01-04 08:00:00+00', '2027-01-06 08:33:50.214+00', NULL, NULL);
INSERT INTO public.orders OVERRIDING SYSTEM VALUE VALUES ('01a2e9eb-d884-752a-acb2-2e8233e17840', 5, '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', 'f7fa113d-62b8-487a-b54d-bc98d31e03ea', '01a2e9eb-204b-717a-bee5-3714530a0638', '01a2e9eb-d85c-741e-a3da-19d65df182de', 'returned', '2027-01-06', '2027-01-08', '{01a2e9eb-d850-7175-ba65-69390fa6b67b}', false, '[{"kept": null, "brand": null, "model": null, "title": "Travel cot", "itemId": "01a2e9eb-d850-7175-ba65-69390fa6b67b", "passed": false, "minDays": 1, "category": "cot", "photoUrl": "/media/2945ba30-e527-4ccc-8d54-cc50ada0d409", "reserved": false, "rentCents": 1500, "conditions": "Please wash the sheet.", "creditDays": 7, "depositCents": 2000, "overdueCents": 0, "discountCents": 0, "newPriceCents": null, "salePriceCents": null, "turnaroundDays": 0, "deliveryFeeCents": 0, "pricePerDayCents": 500, "pricePerWeekCents": null, "pricePerMonthCents": null}]', 'Little Lenders', 'EUR', 'Europe/Berlin', '09:00', 0, NULL, 'any', '', 1500, 0, 150, 1650, 2000, 1500, 0, '{"card": "card_ok", "hold": {"id": "73684257-39ad-4b49-a899-baf2fcd76e6e", "cents": 2000, "expiresAt": "2027-01-13T08:33:50.214Z"}, "charges": [{"id": "260e99a1-62a1-4397-ae6b-bb9e797d1c94", "cents": 1650, "refundedCents": 0}], "owedSteps": [], "stepCount": 2, "cardNeeded": false, "paidOutCents": 0, "authorisation": null, "depositReleased": false, "payoutAccountId": "f33f9218-032e-46e8-9dcf-69d19bd7f4fb"}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, '2027-01-06', '{}', '{01a2e9eb-d8a1-7566-82c2-9717decb8675,01a2e9eb-d8bf-731b-ae7d-e4119332bbbf,01a2e9eb-d8cd-7458-a9bd-23dde5e8c23d,01a2e9eb-d8e0-74e3-bdf6-abf5dc706069}', '2027-01-06 08:33:50.214+00', '2027-01-06 08:33:50.214+00', '2027-01-06 10:33:50.214+00', '2027-01-04 08:00:00+00', '2027-01-06 08:33:50.214+00', '2027-01-06 08:33:50.214+00', NULL);
INSERT INTO public.payment_intents VALUES ('01a2e9eb-226b-7545-bd69-8b497c94a256', '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', '0cb6d5ed-de6a-55c6-9c8b-cd47e94b56b7', 6160, 'EUR', 'card_ok', '{"id": "77d439a3-9c5c-46d1-b446-46f9ec90004a", "expiresAt": "2027-01-13T08:33:50.214Z"}', 'used');
INSERT INTO public.payment_intents VALUES ('01a2e9eb-2320-75fc-bc40-32390e2612f6', '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', '56cc05d7-b9ec-5136-a3ca-53b0bf321bd6', 1650, 'EUR', 'card_ok', '{"id": "854de8e1-9718-48f5-8c02-46f40cc770c4", "expiresAt": "2027-01-13T08:33:50.214Z"}', 'used');
INSERT INTO public.payment_intents VALUES ('01a2e9eb-d79b-7376-a191-ac9874b27367', '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', '0856cb07-d6db-50c9-8815-dc14bbbfd614', 1650, 'EUR', 'card_ok', '{"id": "9edc6608-9796-4564-bbc2-60e0b431d6df", "expiresAt": "2027-01-13T08:33:50.214Z"}', 'used');
INSERT INTO public.payment_intents VALUES ('01a2e9eb-d80f-70c9-952f-3655cafff523', '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', 'ed32edba-c4e3-5f6a-8d89-3f66f18405dd', 1650, 'EUR', 'card_ok', '{"id": "cebc6b9e-ad81-478f-8eb7-e4b8d66d0609", "expiresAt": "2027-01-13T08:33:50.214Z"}', 'used');
INSERT INTO public.payment_intents VALUES ('01a2e9eb-d85c-741e-a3da-19d65df182de', '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', '2be68f5c-1ae5-52f9-8ce5-c92bc326408c', 1650, 'EUR', 'card_ok', '{"id": "260e99a1-62a1-4397-ae6b-bb9e797d1c94", "expiresAt": "2027-01-13T08:33:50.214Z"}', 'used');
INSERT INTO public.push_tokens VALUES ('4b5a91cd-3415-4cd3-8b20-17bb1dd687c8', 'sample', 'ios');
INSERT INTO public.rate_counts VALUES ('uploads f7fa113d-62b8-487a-b54d-bc98d31e03ea', '2027-01-06 07:34:50.527+00', 1);
INSERT INTO public.rate_counts VALUES ('general 127.0.0.1', '2027-01-06 07:35:37.143+00', 1);
INSERT INTO public.rate_counts VALUES ('general 4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', '2027-01-06 07:35:37.143+00', 8);
INSERT INTO public.rate_counts VALUES ('general 87762701-551d-4b39-bee0-08662239f547', '2027-01-06 07:35:37.143+00', 1);
INSERT INTO public.rate_counts VALUES ('general f7fa113d-62b8-487a-b54d-bc98d31e03ea', '2027-01-06 07:35:37.143+00', 7);
INSERT INTO public.rate_counts VALUES ('cards 4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', '2027-01-06 07:34:50.826+00', 5);
INSERT INTO public.rate_counts VALUES ('uploads 4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', '2027-01-06 07:35:37.605+00', 1);
INSERT INTO public.rate_counts VALUES ('sign-in 127.0.0.1', '2027-01-06 07:34:50.238+00', 5);
INSERT INTO public.reviews OVERRIDING SYSTEM VALUE VALUES ('ef527a73-c967-5e96-8cf8-3dd1f0b4865d', 1, '01a2e9eb-2288-738a-9580-4b1d56344183', '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', '01a2e9eb-204b-717a-bee5-3714530a0638', 4, 'Schön 🧸', '2027-01-06 08:33:50.214+00');
INSERT INTO public.sandbox_accounts VALUES ('f33f9218-032e-46e8-9dcf-69d19bd7f4fb', '01a2e9eb-204b-717a-bee5-3714530a0638:EUR', 'bb8ca64b-f31d-4656-b2a7-3d7e24945e38', 'http://127.0.0.1:32987/stores/01a2e9eb-204b-717a-bee5-3714530a0638/payout-return', true);
INSERT INTO public.sandbox_payments VALUES ('77d439a3-9c5c-46d1-b446-46f9ec90004a', '01a2e9eb-226b-7545-bd69-8b497c94a256:authorise', '01a2e9eb-226b-7545-bd69-8b497c94a256', '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', 'card_ok', 'authorise', 'EUR', false, 0, 6160, 0, '{01a2e9eb-2288-738a-9580-4b1d56344183:2}', '2027-01-13 08:33:50.214+00');
INSERT INTO public.sandbox_payments VALUES ('718a7463-c412-46e2-a39f-ac725a6e1971', '01a2e9eb-2288-738a-9580-4b1d56344183:3', '01a2e9eb-226b-7545-bd69-8b497c94a256', '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', 'card_ok', 'charge', 'EUR', false, 0, 24400, 0, '{}', '2027-01-13 08:33:50.214+00');
INSERT INTO public.sandbox_payments VALUES ('297f67ca-d0ce-4c09-8d7b-80bc4cfa1424', '01a2e9eb-2288-738a-9580-4b1d56344183:1', '01a2e9eb-226b-7545-bd69-8b497c94a256', '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', 'card_ok', 'hold', 'EUR', false, 0, 0, 0, '{01a2e9eb-2288-738a-9580-4b1d56344183:4}', '2027-01-13 08:33:50.214+00');
INSERT INTO public.sandbox_payments VALUES ('854de8e1-9718-48f5-8c02-46f40cc770c4', '01a2e9eb-2320-75fc-bc40-32390e2612f6:authorise', '01a2e9eb-2320-75fc-bc40-32390e2612f6', '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', 'card_ok', 'authorise', 'EUR', false, 1650, 0, 0, '{}', '2027-01-13 08:33:50.214+00');
INSERT INTO public.sandbox_payments VALUES ('e88f76b2-3d1b-42a7-bb76-d3a4b821a7e8', '01a2e9eb-d7ba-7098-a2ca-db8692feeab7:1', '01a2e9eb-d79b-7376-a191-ac9874b27367', '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', 'card_ok', 'hold', 'EUR', false, 2000, 0, 0, '{}', '2027-01-13 08:33:50.214+00');
INSERT INTO public.sandbox_payments VALUES ('9edc6608-9796-4564-bbc2-60e0b431d6df', '01a2e9eb-d79b-7376-a191-ac9874b27367:authorise', '01a2e9eb-d79b-7376-a191-ac9874b27367', '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', 'card_ok', 'authorise', 'EUR', false, 0, 1650, 0, '{01a2e9eb-d7ba-7098-a2ca-db8692feeab7:2}', '2027-01-13 08:33:50.214+00');
INSERT INTO public.sandbox_payments VALUES ('c5f98310-09b4-4b37-8ab1-09457e70b37b', '01a2e9eb-d81d-7118-bb7b-2f9a33540876:1', '01a2e9eb-d80f-70c9-952f-3655cafff523', '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', 'card_ok', 'hold', 'EUR', false, 2000, 0, 0, '{}', '2027-01-13 08:33:50.214+00');
INSERT INTO public.sandbox_payments VALUES ('cebc6b9e-ad81-478f-8eb7-e4b8d66d0609', '01a2e9eb-d80f-70c9-952f-3655cafff523:authorise', '01a2e9eb-d80f-70c9-952f-3655cafff523', '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', 'card_ok', 'authorise', 'EUR', false, 0, 1650, 0, '{01a2e9eb-d81d-7118-bb7b-2f9a33540876:2}', '2027-01-13 08:33:50.214+00');
INSERT INTO public.sandbox_payments VALUES ('73684257-39ad-4b49-a899-baf2fcd76e6e', '01a2e9eb-d884-752a-acb2-2e8233e17840:1', '01a2e9eb-d85c-741e-a3da-19d65df182de', '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', 'card_ok', 'hold', 'EUR', false, 2000, 0, 0, '{}', '2027-01-13 08:33:50.214+00');
INSERT INTO public.sandbox_payments VALUES ('260e99a1-62a1-4397-ae6b-bb9e797d1c94', '01a2e9eb-d85c-741e-a3da-19d65df182de:authorise', '01a2e9eb-d85c-741e-a3da-19d65df182de', '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', 'card_ok', 'authorise', 'EUR', false, 0, 1650, 0, '{01a2e9eb-d884-752a-acb2-2e8233e17840:2}', '2027-01-13 08:33:50.214+00');
INSERT INTO public.sandbox_payouts VALUES ('01a2e9eb-2288-738a-9580-4b1d56344183:5', '01a2e9eb-226b-7545-bd69-8b497c94a256', 'f33f9218-032e-46e8-9dcf-69d19bd7f4fb', 30000, 'EUR');
INSERT INTO public.sessions VALUES ('e88ed38f-aa7e-464e-925c-ccca913f01fb', '87762701-551d-4b39-bee0-08662239f547', '2027-04-06 07:33:50.248+00');
INSERT INTO public.sessions VALUES ('c1dda002-04ac-4924-9749-6fdf54fe9eeb', 'f7fa113d-62b8-487a-b54d-bc98d31e03ea', '2027-04-06 07:33:50.274+00');
INSERT INTO public.sessions VALUES ('4b5a91cd-3415-4cd3-8b20-17bb1dd687c8', '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', '2027-04-06 07:33:50.499+00');
INSERT INTO public.sessions VALUES ('d0fad6d2-85de-4935-b6e1-69568900501c', 'f7fa113d-62b8-487a-b54d-bc98d31e03ea', '2027-04-06 07:34:37.706+00');
INSERT INTO public.sessions VALUES ('d012499a-60ab-4cd1-8d55-3637d0dc9126', '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', '2027-04-06 07:34:37.857+00');
INSERT INTO public.stored_values VALUES ('mode', 'sandbox');
INSERT INTO public.stored_values VALUES ('sandbox-clock', '2027-01-06T08:33:50.214Z');
INSERT INTO public.stores VALUES ('01a2e9eb-204b-717a-bee5-3714530a0638', 'f7fa113d-62b8-487a-b54d-bc98d31e03ea', 'Little Lenders', 'Gear that our twins have outgrown.', '', 52.52, 13.405, 'Example Street 1', 52.5195, 13.40784, 'Berlin', 'DE', 'EUR', 'Europe/Berlin', 0, '09:00', 10, '[]', 'f33f9218-032e-46e8-9dcf-69d19bd7f4fb', 'active', 4, 1, '2027-01-06 08:33:50.214+00', DEFAULT, DEFAULT);
INSERT INTO public.trial_candidates OVERRIDING SYSTEM VALUE VALUES ('19a799cc-ed78-4361-9fb2-93511787e5e2', 1, '291f3c04-4f20-4dba-8a5f-8588349dd2fb', '01a2e9eb-2288-738a-9580-4b1d56344183', '01a2e9eb-2248-70ff-8b37-2d326da2c9a2', 'keep', NULL);
INSERT INTO public.trial_entries OVERRIDING SYSTEM VALUE VALUES ('19a799cc-ed78-4361-9fb2-93511787e5e2', 'fad32052-d7cd-475d-a7ff-41a316516537', 1, 'c514be74-fdcc-4599-9e9c-a6ddc1b1a78c', 4, '', '{}', '2027-01-06 08:33:50.214+00');
INSERT INTO public.trials OVERRIDING SYSTEM VALUE VALUES ('291f3c04-4f20-4dba-8a5f-8588349dd2fb', 1, '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', 'stroller', 'Which stroller suits our days?', '[{"id": "c514be74-fdcc-4599-9e9c-a6ddc1b1a78c", "label": "Fits the car", "mustHave": true}, {"id": "ae76f08d-5006-4872-bd03-9cfbe3c6e353", "label": "Folds with one hand", "mustHave": false}, {"id": "13c8fcfd-a179-4bb5-90f9-2d8c549e290b", "label": "Our child sleeps in it", "mustHave": false}, {"id": "3b19257e-9152-4ad1-8ab2-3987e1df6367", "label": "Kerbs and stairs", "mustHave": false}, {"id": "0ebf7a55-87a7-4fb7-ae4e-8b74c196ced2", "label": "Handle suits everyone who pushes", "mustHave": false}, {"id": "00f1df5b-4bf3-4eab-9caf-f018961697db", "label": "Basket takes the shopping", "mustHave": false}]', 'keep', '2027-01-06 08:33:50.214+00');
INSERT INTO public.users VALUES ('87762701-551d-4b39-bee0-08662239f547', NULL, 'parent cbec3df5', 'Parent cbec3df5', NULL, '', NULL, true, '2027-01-06 07:33:50.246+00', NULL);
INSERT INTO public.users VALUES ('f7fa113d-62b8-487a-b54d-bc98d31e03ea', NULL, 'sample provider', 'Sample provider', NULL, '', NULL, true, '2027-01-06 08:33:50.214+00', NULL);
INSERT INTO public.users VALUES ('4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', NULL, 'sample family', 'Sample family', NULL, '', NULL, true, '2027-01-06 08:33:50.214+00', NULL);
INSERT INTO public.verdicts VALUES ('sample', 'one', '4e3ac914-11a9-49d7-a691-ef5d6a5c1b9c', true, '0-6m', '2027-01-06 08:33:50.214+00');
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
CREATE INDEX items_on_offer ON public.items USING btree (area, "storeId", category) INCLUDE ("pricePerDayCents", "searchText", id, "ageBand", "oldestAgeBand", tags, "pricePerWeekCents", "pricePerMonthCents", "minDays", "turnaroundDays", "expiresOn", "dueBackOn", "deliveryOffered", "salePriceCents") WHERE (status = 'active'::text);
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

