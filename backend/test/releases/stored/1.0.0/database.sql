SELECT pg_catalog.set_config('search_path', '', false);
CREATE EXTENSION IF NOT EXISTS btree_gist WITH SCHEMA public;
CREATE EXTENSION IF NOT EXISTS cube WITH SCHEMA public;
CREATE FUNCTION public.earth_position(lat double precision, lng double precision) RETURNS public.cube
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN public.cube(ARRAY[(((6371)::double precision * cosd(lat)) * cosd(lng)), (((6371)::double precision * cosd(lat)) * sind(lng)), ((6371)::double precision * sind(lat))]);
CREATE FUNCTION public.lower_anywhere(words text) RETURNS text
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN translate(lower(words), 'ÆØŒÐĐÞŁАБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯЄІЈЉЊЋЂЏҐΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩς'::text, 'æøœðđþłабвгдежзиклмнопрстуфхцчшщъыьэюяєіјљњћђџґαβγδεζηθικλμνξοπρστυφχψωσ'::text);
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
INSERT INTO public.blocked_ranges VALUES ('2bae0721-409f-4eeb-8ac7-c05113104924', '01a2e9d4-3879-722d-bce6-9f431f8185ad', '2027-01-11', '2027-01-13', 'order', '01a2e9d4-38a3-773f-b863-c5614a571c84', false);
INSERT INTO public.blocked_ranges VALUES ('1bdb9f7f-4bf3-4846-821f-effb6765032f', '01a2e9d4-38cd-74bb-aa8a-730fe4ff5110', '2027-01-06', '2027-01-08', 'order', '01a2e9d4-3901-75ed-95c0-2def2081c33b', false);
INSERT INTO public.blocked_ranges VALUES ('4159beef-6b4e-4398-9768-cb39a41695e4', '01a2e9d4-3841-74b8-b932-907ff940a0cd', '2027-02-15', '2027-02-17', 'owner', NULL, false);
INSERT INTO public.community_totals VALUES ('0f548f50-7bfb-47b9-862c-c249de3fbb56', 'EUR', 1, 21440);
INSERT INTO public.community_totals VALUES ('DE/Berlin', 'EUR', 1, 21440);
INSERT INTO public.conversations VALUES ('e36b2bd6-b327-4b9d-b59c-124e890fc113', '0f548f50-7bfb-47b9-862c-c249de3fbb56', '18cde663-bab1-4204-b8b2-0d49e4e0e54b', '01a2e9d4-2cc4-7529-9aa7-f2e49e79c2a2', '01a2e9d4-36ef-7506-a95b-294b504d97cc', 2, '2027-01-06 08:08:45.966+00', 2, 0, 2);
INSERT INTO public.damage_reports VALUES ('01a2e9d4-39b9-72b5-8df0-90761f5dcbb3', '01a2e9d4-3978-7198-955e-7b0098e36115', false, 'A torn seam.', '{}', 500, NULL, NULL, false, 'open', '2027-01-06 08:08:45.966+00');
INSERT INTO public.deadlines VALUES ('trial_decision', '01a2e9d4-36ef-7506-a95b-294b504d97cc', '2027-01-11 08:00:00+00', NULL);
INSERT INTO public.deadlines VALUES ('order', '01a2e9d4-3868-748f-9032-24b0a18f888d', '2027-01-07 05:08:45.966+00', NULL);
INSERT INTO public.deadlines VALUES ('order', '01a2e9d4-38a3-773f-b863-c5614a571c84', '2027-01-10 08:00:00+00', NULL);
INSERT INTO public.deadlines VALUES ('order', '01a2e9d4-3901-75ed-95c0-2def2081c33b', '2027-01-07 08:00:00+00', NULL);
INSERT INTO public.deadlines VALUES ('order', '01a2e9d4-3978-7198-955e-7b0098e36115', '2027-01-12 08:08:45.966+00', NULL);
INSERT INTO public.idempotency_keys VALUES ('0f548f50-7bfb-47b9-862c-c249de3fbb56', 'sample', '4ba681c1c9db4a2462228ea0664355c3e9e66479e679102f2333fd7a96e79b2c', '{"body": {"id": "7017f62a-7162-52e9-9f87-022911b9d4a1", "stars": 4, "comment": "Schön 🧸", "orderId": "01a2e9d4-36ef-7506-a95b-294b504d97cc", "storeId": "01a2e9d4-2cc4-7529-9aa7-f2e49e79c2a2", "createdAt": "2027-01-06T08:08:45.966Z", "customerId": "0f548f50-7bfb-47b9-862c-c249de3fbb56"}}', '2027-01-06 07:08:49.058907+00');
INSERT INTO public.items VALUES ('01a2e9d4-3635-71a0-b746-afb9c00ab91c', '01a2e9d4-2cc4-7529-9aa7-f2e49e79c2a2', 'City stroller', 'Folds into its own bag.', '{/media/ad061741-5dcb-4d12-941e-476c02f2b4fe}', 0, 'stroller', 'Sample', 'One', 'sample', 'one', NULL, NULL, '0-6m', NULL, '{mobility}', 'EUR', 800, NULL, NULL, 1, 0, 5000, 'Please wash the sheet.', false, 0, 30000, 7, 52000, NULL, true, false, NULL, 'sold', '2027-01-06 08:08:45.966+00', DEFAULT);
INSERT INTO public.items VALUES ('01a2e9d4-3841-74b8-b932-907ff940a0cd', '01a2e9d4-2cc4-7529-9aa7-f2e49e79c2a2', 'Travel cot', 'Folds into its own bag.', '{/media/ad061741-5dcb-4d12-941e-476c02f2b4fe}', 0, 'cot', NULL, NULL, NULL, NULL, NULL, NULL, '0-6m', NULL, '{sleep,travel}', 'EUR', 500, NULL, NULL, 1, 0, 2000, 'Please wash the sheet.', false, 0, NULL, 7, NULL, NULL, true, false, NULL, 'active', '2027-01-06 08:08:45.966+00', DEFAULT);
INSERT INTO public.items VALUES ('01a2e9d4-3879-722d-bce6-9f431f8185ad', '01a2e9d4-2cc4-7529-9aa7-f2e49e79c2a2', 'Travel cot', 'Folds into its own bag.', '{/media/ad061741-5dcb-4d12-941e-476c02f2b4fe}', 0, 'cot', NULL, NULL, NULL, NULL, NULL, NULL, '0-6m', NULL, '{sleep,travel}', 'EUR', 500, NULL, NULL, 1, 0, 2000, 'Please wash the sheet.', false, 0, NULL, 7, NULL, NULL, true, false, NULL, 'active', '2027-01-06 08:08:45.966+00', DEFAULT);
INSERT INTO public.items VALUES ('01a2e9d4-38cd-74bb-aa8a-730fe4ff5110', '01a2e9d4-2cc4-7529-9aa7-f2e49e79c2a2', 'Travel cot', 'Folds into its own bag.', '{/media/ad061741-5dcb-4d12-941e-476c02f2b4fe}', 0, 'cot', NULL, NULL, NULL, NULL, NULL, NULL, '0-6m', NULL, '{sleep,travel}', 'EUR', 500, NULL, NULL, 1, 0, 2000, 'Please wash the sheet.', false, 0, NULL, 7, NULL, NULL, true, false, '2027-01-08', 'active', '2027-01-06 08:08:45.966+00', DEFAULT);
INSERT INTO public.items VALUES ('01a2e9d4-3949-70bf-b323-9dfaf74c3507', '01a2e9d4-2cc4-7529-9aa7-f2e49e79c2a2', 'Travel cot', 'Folds into its own bag.', '{/media/ad061741-5dcb-4d12-941e-476c02f2b4fe}', 0, 'cot', NULL, NULL, NULL, NULL, NULL, NULL, '0-6m', NULL, '{sleep,travel}', 'EUR', 500, NULL, NULL, 1, 0, 2000, 'Please wash the sheet.', false, 0, NULL, 7, NULL, NULL, true, false, NULL, 'active', '2027-01-06 08:08:45.966+00', DEFAULT);
INSERT INTO public.listeners VALUES (29800);
INSERT INTO public.media VALUES ('ad061741-5dcb-4d12-941e-476c02f2b4fe', '18cde663-bab1-4204-b8b2-0d49e4e0e54b', 'public', '{}', '2027-01-06 08:08:45.966+00');
INSERT INTO public.media VALUES ('e2f0c0e9-c581-42df-ba0a-ac378661230e', '0f548f50-7bfb-47b9-862c-c249de3fbb56', 'private', '{18cde663-bab1-4204-b8b2-0d49e4e0e54b}', '2027-01-06 08:08:45.966+00');
INSERT INTO public.messages VALUES ('e36b2bd6-b327-4b9d-b59c-124e890fc113', 1, '297b12d7-1ecb-41ad-a86c-35c2d326cf95', '0f548f50-7bfb-47b9-862c-c249de3fbb56', 'e55a69cd-45cc-4183-9b3d-04287102b61a', 'Two lines
and a '' quote', NULL, '2027-01-06 08:08:45.966+00');
INSERT INTO public.messages VALUES ('e36b2bd6-b327-4b9d-b59c-124e890fc113', 2, '4dd70f09-d26f-44aa-a500-d0c4d2aabeb1', '0f548f50-7bfb-47b9-862c-c249de3fbb56', '167c1b00-3647-4b62-9614-bcfb95e1d73a', NULL, '/media/e2f0c0e9-c581-42df-ba0a-ac378661230e', '2027-01-06 08:08:45.966+00');
INSERT INTO public.migrations VALUES (0, NULL, NULL, NULL);
INSERT INTO public.migrations VALUES (1, 'common', '0e64bc02e092a9f545781141855336e3', '2027-01-06 07:08:44.999+00');
INSERT INTO public.migrations VALUES (2, 'users', '5ebc8a94f26e79337e0bc76cab53a9f6', '2027-01-06 07:08:45.002+00');
INSERT INTO public.migrations VALUES (3, 'auth-media', '57458bfebdac2dca2fd80afbcfa2236f', '2027-01-06 07:08:45.011+00');
INSERT INTO public.migrations VALUES (4, 'notifications', '4c7c14c3f4979832d19b8cf2583921bc', '2027-01-06 07:08:45.034+00');
INSERT INTO public.migrations VALUES (5, 'stores', 'ba2bb0a2e6bb0651378eceae4289b1ee', '2027-01-06 07:08:45.042+00');
INSERT INTO public.migrations VALUES (6, 'items', 'c1851ffa3e794bb585e9f0593e903fab', '2027-01-06 07:08:45.047+00');
INSERT INTO public.migrations VALUES (7, 'availability', '914457dbc88bae6fd04ca7646ac08f60', '2027-01-06 07:08:45.055+00');
INSERT INTO public.migrations VALUES (8, 'search', '001c24923b9bd5d226f1bb9a2cff8d6f', '2027-01-06 07:08:45.069+00');
INSERT INTO public.migrations VALUES (9, 'payments', '8a8ac3b334a925ca45576233e9c34617', '2027-01-06 07:08:45.075+00');
INSERT INTO public.migrations VALUES (10, 'orders', '9387c18663c47623025c99a2c20cf078', '2027-01-06 07:08:45.097+00');
INSERT INTO public.migrations VALUES (11, 'trials', '931e93e1f8a59dd6dbbf7b01c744710c', '2027-01-06 07:08:45.111+00');
INSERT INTO public.migrations VALUES (12, 'reviews', 'd5694e5314b8e38fd7b70bee31f0c3b4', '2027-01-06 07:08:45.12+00');
INSERT INTO public.migrations VALUES (13, 'chat', 'e42ed29faafa46a9bdc8cb7a618458b7', '2027-01-06 07:08:45.13+00');
INSERT INTO public.migrations VALUES (14, 'sandbox', 'a3e0fe9e0c6edf298819d26e7102769e', '2027-01-06 07:08:45.141+00');
INSERT INTO public.migrations VALUES (15, 'listeners', 'fa8b7638bf764c71a1d2152fa4c051ea', '2027-01-06 07:08:45.142+00');
INSERT INTO public.migrations VALUES (16, 'orders-by-due-day', 'cc506fe3a6e67c648f6fc88afaca6736', '2027-01-06 07:08:45.144+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9d4-3701-7777-914e-12b7b8e147ca', 1, '18cde663-bab1-4204-b8b2-0d49e4e0e54b', 'order_request', 'New trial request', 'City stroller, 6 Jan – 12 Jan. You would earn €56.00.', '{"id": "01a2e9d4-36ef-7506-a95b-294b504d97cc", "type": "order"}', NULL, '2027-01-06 08:08:45.966+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9d4-375f-74e7-8313-748e44c71e92', 2, '0f548f50-7bfb-47b9-862c-c249de3fbb56', 'order_accept', 'Request accepted', 'City stroller, 6 Jan – 12 Jan. The provider accepted the request, and €61.60 was charged.', '{"id": "01a2e9d4-36ef-7506-a95b-294b504d97cc", "type": "order"}', NULL, '2027-01-06 08:08:45.966+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9d4-377c-74d2-945f-fb3ed6b117a1', 3, '0f548f50-7bfb-47b9-862c-c249de3fbb56', 'order_handover', 'Gear handed over', 'City stroller, 6 Jan – 12 Jan. The provider handed the gear over.', '{"id": "01a2e9d4-36ef-7506-a95b-294b504d97cc", "type": "order"}', NULL, '2027-01-06 08:08:45.966+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9d4-37df-778a-9d91-a804c1109be1', 4, '18cde663-bab1-4204-b8b2-0d49e4e0e54b', 'order_keep', 'Sold', 'City stroller, 6 Jan – 12 Jan. The family kept City stroller for €244.00, after €56.00 of rent counted toward it.', '{"id": "01a2e9d4-36ef-7506-a95b-294b504d97cc", "type": "order"}', NULL, '2027-01-06 08:08:45.966+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9d4-3831-7179-a7cb-0bb5e0122ec4', 5, '18cde663-bab1-4204-b8b2-0d49e4e0e54b', 'review', 'A new review', 'A family gave City stroller 4 of 5 stars.', '{"id": "01a2e9d4-36ef-7506-a95b-294b504d97cc", "type": "order"}', NULL, '2027-01-06 08:08:45.966+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9d4-3869-759a-8938-847cda2669a9', 6, '18cde663-bab1-4204-b8b2-0d49e4e0e54b', 'order_request', 'New request', 'Travel cot, 11 Jan – 13 Jan. You would earn €15.00.', '{"id": "01a2e9d4-3868-748f-9032-24b0a18f888d", "type": "order"}', NULL, '2027-01-06 08:08:45.966+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9d4-38a3-773f-b863-c9567d70fded', 7, '18cde663-bab1-4204-b8b2-0d49e4e0e54b', 'order_request', 'New request', 'Travel cot, 11 Jan – 13 Jan. You would earn €15.00.', '{"id": "01a2e9d4-38a3-773f-b863-c5614a571c84", "type": "order"}', NULL, '2027-01-06 08:08:45.966+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9d4-38bd-72b7-8a7e-bd815a8f908f', 8, '0f548f50-7bfb-47b9-862c-c249de3fbb56', 'order_accept', 'Request accepted', 'Travel cot, 11 Jan – 13 Jan. The provider accepted the request, and €16.50 was charged.', '{"id": "01a2e9d4-38a3-773f-b863-c5614a571c84", "type": "order"}', NULL, '2027-01-06 08:08:45.966+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9d4-3901-75ed-95c0-32544cdd4e67', 9, '18cde663-bab1-4204-b8b2-0d49e4e0e54b', 'order_request', 'New request', 'Travel cot, 6 Jan – 8 Jan. You would earn €15.00.', '{"id": "01a2e9d4-3901-75ed-95c0-2def2081c33b", "type": "order"}', NULL, '2027-01-06 08:08:45.966+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9d4-391f-757c-be98-d861b9ed9916', 10, '0f548f50-7bfb-47b9-862c-c249de3fbb56', 'order_accept', 'Request accepted', 'Travel cot, 6 Jan – 8 Jan. The provider accepted the request, and €16.50 was charged.', '{"id": "01a2e9d4-3901-75ed-95c0-2def2081c33b", "type": "order"}', NULL, '2027-01-06 08:08:45.966+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9d4-3939-74dd-9357-b6c367130697', 11, '0f548f50-7bfb-47b9-862c-c249de3fbb56', 'order_handover', 'Gear handed over', 'Travel cot, 6 Jan – 8 Jan. The provider handed the gear over.', '{"id": "01a2e9d4-3901-75ed-95c0-2def2081c33b", "type": "order"}', NULL, '2027-01-06 08:08:45.966+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9d4-3979-71cf-9e40-04f3cab416bc', 12, '18cde663-bab1-4204-b8b2-0d49e4e0e54b', 'order_request', 'New request', 'Travel cot, 6 Jan – 8 Jan. You would earn €15.00.', '{"id": "01a2e9d4-3978-7198-955e-7b0098e36115", "type": "order"}', NULL, '2027-01-06 08:08:45.966+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9d4-398d-7608-ad5a-e6d19b3f011d', 13, '0f548f50-7bfb-47b9-862c-c249de3fbb56', 'order_accept', 'Request accepted', 'Travel cot, 6 Jan – 8 Jan. The provider accepted the request, and €16.50 was charged.', '{"id": "01a2e9d4-3978-7198-955e-7b0098e36115", "type": "order"}', NULL, '2027-01-06 08:08:45.966+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9d4-399b-71ee-a25b-3f06c2c92d28', 14, '0f548f50-7bfb-47b9-862c-c249de3fbb56', 'order_handover', 'Gear handed over', 'Travel cot, 6 Jan – 8 Jan. The provider handed the gear over.', '{"id": "01a2e9d4-3978-7198-955e-7b0098e36115", "type": "order"}', NULL, '2027-01-06 08:08:45.966+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9d4-39ae-73be-ba50-4a55f2e94a6e', 15, '0f548f50-7bfb-47b9-862c-c249de3fbb56', 'order_return', 'Gear returned', 'Travel cot, 6 Jan – 8 Jan. The provider has the gear back.', '{"id": "01a2e9d4-3978-7198-955e-7b0098e36115", "type": "order"}', NULL, '2027-01-06 08:08:45.966+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('01a2e9d4-39bc-7000-9e6d-57f6ebd49483', 16, '0f548f50-7bfb-47b9-862c-c249de3fbb56', 'order_damage', 'Damage reported', 'Travel cot, 6 Jan – 8 Jan. The provider reported damage and claims €5.00 of the deposit. Support will decide.', '{"id": "01a2e9d4-3978-7198-955e-7b0098e36115", "type": "order"}', NULL, '2027-01-06 08:08:45.966+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (1, '01a2e9d4-36ef-7506-a95b-294b504d97cc', 'request', 'customer', 'The family sent the request, and €61.60 was authorised.', NULL, '{}', '2027-01-06 08:08:45.966+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (2, '01a2e9d4-36ef-7506-a95b-294b504d97cc', 'accept', 'provider', 'The provider accepted the request, and €61.60 was charged.', NULL, '{}', '2027-01-06 08:08:45.966+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (3, '01a2e9d4-36ef-7506-a95b-294b504d97cc', 'handover', 'provider', 'The provider handed the gear over.', NULL, '{}', '2027-01-06 08:08:45.966+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (4, '01a2e9d4-36ef-7506-a95b-294b504d97cc', 'keep', 'customer', 'The family kept City stroller for €244.00, after €56.00 of rent counted toward it.', NULL, '{}', '2027-01-06 08:08:45.966+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (5, '01a2e9d4-3868-748f-9032-24b0a18f888d', 'request', 'customer', 'The family sent the request, and €16.50 was authorised.', NULL, '{}', '2027-01-06 08:08:45.966+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (6, '01a2e9d4-38a3-773f-b863-c5614a571c84', 'request', 'customer', 'The family sent the request, and €16.50 was authorised.', NULL, '{}', '2027-01-06 08:08:45.966+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (7, '01a2e9d4-38a3-773f-b863-c5614a571c84', 'accept', 'provider', 'The provider accepted the request, and €16.50 was charged.', NULL, '{}', '2027-01-06 08:08:45.966+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (8, '01a2e9d4-3901-75ed-95c0-2def2081c33b', 'request', 'customer', 'The family sent the request, and €16.50 was authorised.', NULL, '{}', '2027-01-06 08:08:45.966+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (9, '01a2e9d4-3901-75ed-95c0-2def2081c33b', 'accept', 'provider', 'The provider accepted the request, and €16.50 was charged.', NULL, '{}', '2027-01-06 08:08:45.966+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (10, '01a2e9d4-3901-75ed-95c0-2def2081c33b', 'handover', 'provider', 'The provider handed the gear over.', NULL, '{}', '2027-01-06 08:08:45.966+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (11, '01a2e9d4-3978-7198-955e-7b0098e36115', 'request', 'customer', 'The family sent the request, and €16.50 was authorised.', NULL, '{}', '2027-01-06 08:08:45.966+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (12, '01a2e9d4-3978-7198-955e-7b0098e36115', 'accept', 'provider', 'The provider accepted the request, and €16.50 was charged.', NULL, '{}', '2027-01-06 08:08:45.966+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (13, '01a2e9d4-3978-7198-955e-7b0098e36115', 'handover', 'provider', 'The provider handed the gear over.', NULL, '{}', '2027-01-06 08:08:45.966+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (14, '01a2e9d4-3978-7198-955e-7b0098e36115', 'return', 'provider', 'The provider has the gear back.', NULL, '{}', '2027-01-06 08:08:45.966+00');
INSERT INTO public.order_events OVERRIDING SYSTEM VALUE VALUES (15, '01a2e9d4-3978-7198-955e-7b0098e36115', 'damage', 'provider', 'The provider reported damage and claims €5.00 of the deposit. Support will decide.', 'A torn seam.', '{}', '2027-01-06 08:08:45.966+00');
INSERT INTO public.orders OVERRIDING SYSTEM VALUE VALUES ('01a2e9d4-36ef-7506-a95b-294b504d97cc', 1, '0f548f50-7bfb-47b9-862c-c249de3fbb56', '18cde663-bab1-4204-b8b2-0d49e4e0e54b', '01a2e9d4-2cc4-7529-9aa7-f2e49e79c2a2', '01a2e9d4-36bb-72d7-b715-38546aa02e65', 'completed', '2027-01-06', '2027-01-12', '{01a2e9d4-3635-71a0-b746-afb9c00ab91c}', true, '[{"kept": {"at": "2027-01-06T08:08:45.966Z", "keepCents": 24400, "chargeCents": 24400, "creditCents": 5600, "refundCents": 0, "depositCents": 5000, "overdueCents": 0, "salePriceCents": 30000, "overdueRentCents": 0, "retainedRentCents": 5600}, "brand": "Sample", "model": "One", "title": "City stroller", "itemId": "01a2e9d4-3635-71a0-b746-afb9c00ab91c", "passed": false, "minDays": 1, "category": "stroller", "photoUrl": "/media/ad061741-5dcb-4d12-941e-476c02f2b4fe", "reserved": false, "rentCents": 5600, "conditions": "Please wash the sheet.", "creditDays": 7, "depositCents": 5000, "overdueCents": 0, "discountCents": 0, "newPriceCents": 52000, "salePriceCents": 30000, "turnaroundDays": 0, "deliveryFeeCents": 0, "pricePerDayCents": 800, "pricePerWeekCents": null, "pricePerMonthCents": null}]', 'Little Lenders', 'EUR', 'Europe/Berlin', '09:00', 0, NULL, 'any', '', 5600, 0, 560, 6160, 0, 30000, 0, '{"card": "card_ok", "hold": null, "charges": [{"id": "04d0d998-0f0d-4932-a764-84c493cef586", "cents": 6160, "refundedCents": 0}, {"id": "6b69e3bc-2eea-4718-88c9-dc9c61b09e32", "cents": 24400, "refundedCents": 0}], "owedSteps": [], "stepCount": 5, "cardNeeded": false, "paidOutCents": 30000, "authorisation": null, "depositReleased": false, "payoutAccountId": "7dc62b51-6fa7-47ab-a392-b445a08ec91b"}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, NULL, '{}', '{01a2e9d4-3740-70bc-b8b0-352877efbd3f,01a2e9d4-3777-724c-80bf-5be36aae554d,01a2e9d4-37cd-71a0-bde4-d74ff239eea6}', '2027-01-06 08:08:45.966+00', '2027-01-06 08:08:45.966+00', '2027-01-06 10:08:45.966+00', '2027-01-04 08:00:00+00', '2027-01-06 08:08:45.966+00', NULL, '2027-01-06 08:08:45.966+00');
INSERT INTO public.orders OVERRIDING SYSTEM VALUE VALUES ('01a2e9d4-3868-748f-9032-24b0a18f888d', 2, '0f548f50-7bfb-47b9-862c-c249de3fbb56', '18cde663-bab1-4204-b8b2-0d49e4e0e54b', '01a2e9d4-2cc4-7529-9aa7-f2e49e79c2a2', '01a2e9d4-3853-771b-9037-fd3ffcf1c5eb', 'requested', '2027-01-11', '2027-01-13', '{01a2e9d4-3841-74b8-b932-907ff940a0cd}', false, '[{"kept": null, "brand": null, "model": null, "title": "Travel cot", "itemId": "01a2e9d4-3841-74b8-b932-907ff940a0cd", "passed": false, "minDays": 1, "category": "cot", "photoUrl": "/media/ad061741-5dcb-4d12-941e-476c02f2b4fe", "reserved": false, "rentCents": 1500, "conditions": "Please wash the sheet.", "creditDays": 7, "depositCents": 2000, "overdueCents": 0, "discountCents": 0, "newPriceCents": null, "salePriceCents": null, "turnaroundDays": 0, "deliveryFeeCents": 0, "pricePerDayCents": 500, "pricePerWeekCents": null, "pricePerMonthCents": null}]', 'Little Lenders', 'EUR', 'Europe/Berlin', '09:00', 0, NULL, 'any', '', 1500, 0, 150, 1650, 2000, 1500, 0, '{"card": "card_ok", "hold": null, "charges": [], "owedSteps": [], "stepCount": 0, "cardNeeded": false, "paidOutCents": 0, "authorisation": {"id": "0c6ffc53-f464-4d6a-9cdd-d09d68c8506e", "cents": 1650}, "depositReleased": false, "payoutAccountId": "7dc62b51-6fa7-47ab-a392-b445a08ec91b"}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, NULL, '{}', '{}', '2027-01-06 08:08:45.966+00', '2027-01-06 08:08:45.966+00', '2027-01-07 08:08:45.966+00', '2027-01-09 08:00:00+00', NULL, NULL, NULL);
INSERT INTO public.orders OVERRIDING SYSTEM VALUE VALUES ('01a2e9d4-38a3-773f-b863-c5614a571c84', 3, '0f548f50-7bfb-47b9-862c-c249de3fbb56', '18cde663-bab1-4204-b8b2-0d49e4e0e54b', '01a2e9d4-2cc4-7529-9aa7-f2e49e79c2a2', '01a2e9d4-388a-7720-b7af-0ace9a78e904', 'accepted', '2027-01-11', '2027-01-13', '{01a2e9d4-3879-722d-bce6-9f431f8185ad}', false, '[{"kept": null, "brand": null, "model": null, "title": "Travel cot", "itemId": "01a2e9d4-3879-722d-bce6-9f431f8185ad", "passed": false, "minDays": 1, "category": "cot", "photoUrl": "/media/ad061741-5dcb-4d12-941e-476c02f2b4fe", "reserved": false, "rentCents": 1500, "conditions": "Please wash the sheet.", "creditDays": 7, "depositCents": 2000, "overdueCents": 0, "discountCents": 0, "newPriceCents": null, "salePriceCents": null, "turnaroundDays": 0, "deliveryFeeCents": 0, "pricePerDayCents": 500, "pricePerWeekCents": null, "pricePerMonthCents": null}]', 'Little Lenders', 'EUR', 'Europe/Berlin', '09:00', 0, NULL, 'any', '', 1500, 0, 150, 1650, 2000, 1500, 0, '{"card": "card_ok", "hold": {"id": "1e90c4e9-a783-4510-b932-12059a79c4d2", "cents": 2000, "expiresAt": "2027-01-13T08:08:45.966Z"}, "charges": [{"id": "7ab16230-0563-4e8a-89a2-d96e2bfeeeb3", "cents": 1650, "refundedCents": 0}], "owedSteps": [], "stepCount": 2, "cardNeeded": false, "paidOutCents": 0, "authorisation": null, "depositReleased": false, "payoutAccountId": "7dc62b51-6fa7-47ab-a392-b445a08ec91b"}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, NULL, '{}', '{01a2e9d4-38b0-71ff-8441-64c2b7d94e0c}', '2027-01-06 08:08:45.966+00', '2027-01-06 08:08:45.966+00', '2027-01-07 08:08:45.966+00', '2027-01-09 08:00:00+00', '2027-01-06 08:08:45.966+00', NULL, NULL);
INSERT INTO public.orders OVERRIDING SYSTEM VALUE VALUES ('01a2e9d4-3901-75ed-95c0-2def2081c33b', 4, '0f548f50-7bfb-47b9-862c-c249de3fbb56', '18cde663-bab1-4204-b8b2-0d49e4e0e54b', '01a2e9d4-2cc4-7529-9aa7-f2e49e79c2a2', '01a2e9d4-38ef-7459-86f5-cd1199c3a292', 'active', '2027-01-06', '2027-01-08', '{01a2e9d4-38cd-74bb-aa8a-730fe4ff5110}', false, '[{"kept": null, "brand": null, "model": null, "title": "Travel cot", "itemId": "01a2e9d4-38cd-74bb-aa8a-730fe4ff5110", "passed": false, "minDays": 1, "category": "cot", "photoUrl": "/media/ad061741-5dcb-4d12-941e-476c02f2b4fe", "reserved": false, "rentCents": 1500, "conditions": "Please wash the sheet.", "creditDays": 7, "depositCents": 2000, "overdueCents": 0, "discountCents": 0, "newPriceCents": null, "salePriceCents": null, "turnaroundDays": 0, "deliveryFeeCents": 0, "pricePerDayCents": 500, "pricePerWeekCents": null, "pricePerMonthCents": null}]', 'Little Lenders', 'EUR', 'Europe/Berlin', '09:00', 0, NULL, 'any', '', 1500, 0, 150, 1650, 2000, 1500, 0, '{"card": "card_ok", "hold": {"id": "6d59c6c2-8af6-4867-b2ed-9dc25e2a32e1", "cents": 2000, "expiresAt": "2027-01-13T08:08:45.966Z"}, "charges": [{"id": "81e8ef89-0569-4cb0-8897-b3588ce90ee3", "cents": 1650, "refundedCents": 0}], "owedSteps": [], "stepCount": 2, "cardNeeded": false, "paidOutCents": 0, "authorisation": null, "depositReleased": false, "payoutAccountId": "7dc62b51-6fa7-47ab-a392-b445a08ec91b"}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, NULL, '{}', '{01a2e9d4-390d-7728-aebb-2ccaa9b76031,01a2e9d4-3930-70e9-a245-25df6c554251}', '2027-01-06 08:08:45.966+00', '2027-01-06 08:08:45.966+00', '2027-01-06 10:08:45.966+00', '2027-01-04 08:00:00+00', '2027-01-06 08:08:45.966+00', NULL, NULL);
INSERT INTO public.orders OVERRIDING SYSTEM VALUE VALUES ('01a2e9d4-3978-7198-955e-7b0098e36115', 5, '0f548f50-7bfb-47b9-862c-c249de3fbb56', '18cde663-bab1-4204-b8b2-0d49e4e0e54b', '01a2e9d4-2cc4-7529-9aa7-f2e49e79c2a2', '01a2e9d4-395b-775f-95ad-923819ab8bdd', 'returned', '2027-01-06', '2027-01-08', '{01a2e9d4-3949-70bf-b323-9dfaf74c3507}', false, '[{"kept": null, "brand": null, "model": null, "title": "Travel cot", "itemId": "01a2e9d4-3949-70bf-b323-9dfaf74c3507", "passed": false, "minDays": 1, "category": "cot", "photoUrl": "/media/ad061741-5dcb-4d12-941e-476c02f2b4fe", "reserved": false, "rentCents": 1500, "conditions": "Please wash the sheet.", "creditDays": 7, "depositCents": 2000, "overdueCents": 0, "discountCents": 0, "newPriceCents": null, "salePriceCents": null, "turnaroundDays": 0, "deliveryFeeCents": 0, "pricePerDayCents": 500, "pricePerWeekCents": null, "pricePerMonthCents": null}]', 'Little Lenders', 'EUR', 'Europe/Berlin', '09:00', 0, NULL, 'any', '', 1500, 0, 150, 1650, 2000, 1500, 0, '{"card": "card_ok", "hold": {"id": "19aff3f0-f273-495a-bf80-8df619c10561", "cents": 2000, "expiresAt": "2027-01-13T08:08:45.966Z"}, "charges": [{"id": "7eff7447-5ae1-4a2f-86e8-01ae5c8cffcc", "cents": 1650, "refundedCents": 0}], "owedSteps": [], "stepCount": 2, "cardNeeded": false, "paidOutCents": 0, "authorisation": null, "depositReleased": false, "payoutAccountId": "7dc62b51-6fa7-47ab-a392-b445a08ec91b"}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, '2027-01-06', '{}', '{01a2e9d4-3980-74bc-81fd-1231ddcf6117,01a2e9d4-3999-7317-b2bb-ec2dfc4d44bf,01a2e9d4-39a5-73c6-abc6-23203866667a,01a2e9d4-39b9-72b5-8df0-90761f5dcbb3}', '2027-01-06 08:08:45.966+00', '2027-01-06 08:08:45.966+00', '2027-01-06 10:08:45.966+00', '2027-01-04 08:00:00+00', '2027-01-06 08:08:45.966+00', '2027-01-06 08:08:45.966+00', NULL);
INSERT INTO public.payment_intents VALUES ('01a2e9d4-36bb-72d7-b715-38546aa02e65', '0f548f50-7bfb-47b9-862c-c249de3fbb56', '8db1cf22-2d67-5eaa-80ef-bd7c08acfa3d', 6160, 'EUR', 'card_ok', '{"id": "04d0d998-0f0d-4932-a764-84c493cef586", "expiresAt": "2027-01-13T08:08:45.966Z"}', 'used');
INSERT INTO public.payment_intents VALUES ('01a2e9d4-3853-771b-9037-fd3ffcf1c5eb', '0f548f50-7bfb-47b9-862c-c249de3fbb56', '615e09de-67bd-5f89-a63d-0fa67300848e', 1650, 'EUR', 'card_ok', '{"id": "0c6ffc53-f464-4d6a-9cdd-d09d68c8506e", "expiresAt": "2027-01-13T08:08:45.966Z"}', 'used');
INSERT INTO public.payment_intents VALUES ('01a2e9d4-388a-7720-b7af-0ace9a78e904', '0f548f50-7bfb-47b9-862c-c249de3fbb56', 'dd7ae5ee-2bd1-55a4-bbab-fce7165067d9', 1650, 'EUR', 'card_ok', '{"id": "7ab16230-0563-4e8a-89a2-d96e2bfeeeb3", "expiresAt": "2027-01-13T08:08:45.966Z"}', 'used');
INSERT INTO public.payment_intents VALUES ('01a2e9d4-38ef-7459-86f5-cd1199c3a292', '0f548f50-7bfb-47b9-862c-c249de3fbb56', '012d914d-0e20-5c44-8f4a-b7d80460163e', 1650, 'EUR', 'card_ok', '{"id": "81e8ef89-0569-4cb0-8897-b3588ce90ee3", "expiresAt": "2027-01-13T08:08:45.966Z"}', 'used');
INSERT INTO public.payment_intents VALUES ('01a2e9d4-395b-775f-95ad-923819ab8bdd', '0f548f50-7bfb-47b9-862c-c249de3fbb56', '41daa746-8999-5ee3-8be7-497e19b66769', 1650, 'EUR', 'card_ok', '{"id": "7eff7447-5ae1-4a2f-86e8-01ae5c8cffcc", "expiresAt": "2027-01-13T08:08:45.966Z"}', 'used');
INSERT INTO public.push_tokens VALUES ('4551da66-6435-4a62-bfce-d6815dc80eb4', 'sample', 'ios');
INSERT INTO public.rate_counts VALUES ('general 270bdda8-5e7d-4c03-a4c6-719ca10cd25c', '2027-01-06 07:09:46.891+00', 1);
INSERT INTO public.rate_counts VALUES ('uploads 18cde663-bab1-4204-b8b2-0d49e4e0e54b', '2027-01-06 07:09:47.375+00', 1);
INSERT INTO public.rate_counts VALUES ('general 127.0.0.1', '2027-01-06 07:09:47.904+00', 1);
INSERT INTO public.rate_counts VALUES ('cards 0f548f50-7bfb-47b9-862c-c249de3fbb56', '2027-01-06 07:09:48.696+00', 5);
INSERT INTO public.rate_counts VALUES ('uploads 0f548f50-7bfb-47b9-862c-c249de3fbb56', '2027-01-06 07:09:49.631+00', 1);
INSERT INTO public.rate_counts VALUES ('frames 0f548f50-7bfb-47b9-862c-c249de3fbb56', '2027-01-06 07:09:49.905+00', 2);
INSERT INTO public.rate_counts VALUES ('general 0f548f50-7bfb-47b9-862c-c249de3fbb56', '2027-01-06 07:09:47.904+00', 12);
INSERT INTO public.rate_counts VALUES ('general 18cde663-bab1-4204-b8b2-0d49e4e0e54b', '2027-01-06 07:09:46.891+00', 20);
INSERT INTO public.rate_counts VALUES ('sign-in 127.0.0.1', '2027-01-06 07:09:46.047+00', 5);
INSERT INTO public.reviews OVERRIDING SYSTEM VALUE VALUES ('7017f62a-7162-52e9-9f87-022911b9d4a1', 1, '01a2e9d4-36ef-7506-a95b-294b504d97cc', '0f548f50-7bfb-47b9-862c-c249de3fbb56', '01a2e9d4-2cc4-7529-9aa7-f2e49e79c2a2', 4, 'Schön 🧸', '2027-01-06 08:08:45.966+00');
INSERT INTO public.sandbox_accounts VALUES ('7dc62b51-6fa7-47ab-a392-b445a08ec91b', '01a2e9d4-2cc4-7529-9aa7-f2e49e79c2a2:EUR', '206937e6-aee1-4d9b-9baf-cffb3173e6f5', 'http://127.0.0.1:38461/stores/01a2e9d4-2cc4-7529-9aa7-f2e49e79c2a2/payout-return', true);
INSERT INTO public.sandbox_payments VALUES ('04d0d998-0f0d-4932-a764-84c493cef586', '01a2e9d4-36bb-72d7-b715-38546aa02e65:authorise', '01a2e9d4-36bb-72d7-b715-38546aa02e65', '0f548f50-7bfb-47b9-862c-c249de3fbb56', 'card_ok', 'authorise', 'EUR', false, 0, 6160, 0, '{01a2e9d4-36ef-7506-a95b-294b504d97cc:2}', '2027-01-13 08:08:45.966+00');
INSERT INTO public.sandbox_payments VALUES ('6b69e3bc-2eea-4718-88c9-dc9c61b09e32', '01a2e9d4-36ef-7506-a95b-294b504d97cc:3', '01a2e9d4-36bb-72d7-b715-38546aa02e65', '0f548f50-7bfb-47b9-862c-c249de3fbb56', 'card_ok', 'charge', 'EUR', false, 0, 24400, 0, '{}', '2027-01-13 08:08:45.966+00');
INSERT INTO public.sandbox_payments VALUES ('a74a68f7-1421-4e1a-bba5-4e670383fc3d', '01a2e9d4-36ef-7506-a95b-294b504d97cc:1', '01a2e9d4-36bb-72d7-b715-38546aa02e65', '0f548f50-7bfb-47b9-862c-c249de3fbb56', 'card_ok', 'hold', 'EUR', false, 0, 0, 0, '{01a2e9d4-36ef-7506-a95b-294b504d97cc:4}', '2027-01-13 08:08:45.966+00');
INSERT INTO public.sandbox_payments VALUES ('0c6ffc53-f464-4d6a-9cdd-d09d68c8506e', '01a2e9d4-3853-771b-9037-fd3ffcf1c5eb:authorise', '01a2e9d4-3853-771b-9037-fd3ffcf1c5eb', '0f548f50-7bfb-47b9-862c-c249de3fbb56', 'card_ok', 'authorise', 'EUR', false, 1650, 0, 0, '{}', '2027-01-13 08:08:45.966+00');
INSERT INTO public.sandbox_payments VALUES ('1e90c4e9-a783-4510-b932-12059a79c4d2', '01a2e9d4-38a3-773f-b863-c5614a571c84:1', '01a2e9d4-388a-7720-b7af-0ace9a78e904', '0f548f50-7bfb-47b9-862c-c249de3fbb56', 'card_ok', 'hold', 'EUR', false, 2000, 0, 0, '{}', '2027-01-13 08:08:45.966+00');
INSERT INTO public.sandbox_payments VALUES ('7ab16230-0563-4e8a-89a2-d96e2bfeeeb3', '01a2e9d4-388a-7720-b7af-0ace9a78e904:authorise', '01a2e9d4-388a-7720-b7af-0ace9a78e904', '0f548f50-7bfb-47b9-862c-c249de3fbb56', 'card_ok', 'authorise', 'EUR', false, 0, 1650, 0, '{01a2e9d4-38a3-773f-b863-c5614a571c84:2}', '2027-01-13 08:08:45.966+00');
INSERT INTO public.sandbox_payments VALUES ('6d59c6c2-8af6-4867-b2ed-9dc25e2a32e1', '01a2e9d4-3901-75ed-95c0-2def2081c33b:1', '01a2e9d4-38ef-7459-86f5-cd1199c3a292', '0f548f50-7bfb-47b9-862c-c249de3fbb56', 'card_ok', 'hold', 'EUR', false, 2000, 0, 0, '{}', '2027-01-13 08:08:45.966+00');
INSERT INTO public.sandbox_payments VALUES ('81e8ef89-0569-4cb0-8897-b3588ce90ee3', '01a2e9d4-38ef-7459-86f5-cd1199c3a292:authorise', '01a2e9d4-38ef-7459-86f5-cd1199c3a292', '0f548f50-7bfb-47b9-862c-c249de3fbb56', 'card_ok', 'authorise', 'EUR', false, 0, 1650, 0, '{01a2e9d4-3901-75ed-95c0-2def2081c33b:2}', '2027-01-13 08:08:45.966+00');
INSERT INTO public.sandbox_payments VALUES ('19aff3f0-f273-495a-bf80-8df619c10561', '01a2e9d4-3978-7198-955e-7b0098e36115:1', '01a2e9d4-395b-775f-95ad-923819ab8bdd', '0f548f50-7bfb-47b9-862c-c249de3fbb56', 'card_ok', 'hold', 'EUR', false, 2000, 0, 0, '{}', '2027-01-13 08:08:45.966+00');
INSERT INTO public.sandbox_payments VALUES ('7eff7447-5ae1-4a2f-86e8-01ae5c8cffcc', '01a2e9d4-395b-775f-95ad-923819ab8bdd:authorise', '01a2e9d4-395b-775f-95ad-923819ab8bdd', '0f548f50-7bfb-47b9-862c-c249de3fbb56', 'card_ok', 'authorise', 'EUR', false, 0, 1650, 0, '{01a2e9d4-3978-7198-955e-7b0098e36115:2}', '2027-01-13 08:08:45.966+00');
INSERT INTO public.sandbox_payouts VALUES ('01a2e9d4-36ef-7506-a95b-294b504d97cc:5', '01a2e9d4-36bb-72d7-b715-38546aa02e65', '7dc62b51-6fa7-47ab-a392-b445a08ec91b', 30000, 'EUR');
INSERT INTO public.sessions VALUES ('b0e0127f-501b-443a-b425-14c2f59f41a1', '270bdda8-5e7d-4c03-a4c6-719ca10cd25c', '2027-04-06 07:08:46.076+00');
INSERT INTO public.sessions VALUES ('26d7a8f8-ca6e-4b91-82c1-ef6bf4feaeb9', '18cde663-bab1-4204-b8b2-0d49e4e0e54b', '2027-04-06 07:08:46.13+00');
INSERT INTO public.sessions VALUES ('4551da66-6435-4a62-bfce-d6815dc80eb4', '0f548f50-7bfb-47b9-862c-c249de3fbb56', '2027-04-06 07:08:47.237+00');
INSERT INTO public.sessions VALUES ('feca10ed-7409-4119-a6a5-af8032bdc615', '18cde663-bab1-4204-b8b2-0d49e4e0e54b', '2027-04-06 07:08:49.839+00');
INSERT INTO public.sessions VALUES ('e5ec5115-aebe-4aa4-b7f1-fa9587160655', '0f548f50-7bfb-47b9-862c-c249de3fbb56', '2027-04-06 07:08:50.173+00');
INSERT INTO public.stored_values VALUES ('mode', 'sandbox');
INSERT INTO public.stored_values VALUES ('sandbox-clock', '2027-01-06T08:08:45.966Z');
INSERT INTO public.stores VALUES ('01a2e9d4-2cc4-7529-9aa7-f2e49e79c2a2', '18cde663-bab1-4204-b8b2-0d49e4e0e54b', 'Little Lenders', 'Gear that our twins have outgrown.', '', 52.52, 13.405, 'Example Street 1', 52.5195, 13.40784, 'Berlin', 'DE', 'EUR', 'Europe/Berlin', 0, '09:00', 10, '[]', '7dc62b51-6fa7-47ab-a392-b445a08ec91b', 'active', 4, 1, '2027-01-06 08:08:45.966+00', DEFAULT);
INSERT INTO public.trial_candidates OVERRIDING SYSTEM VALUE VALUES ('2ebd6a23-5012-4019-a6ee-0ebfdd022efc', 1, 'cc8ff41d-e835-41ec-8bea-a9d34b3ac8dd', '01a2e9d4-36ef-7506-a95b-294b504d97cc', '01a2e9d4-3635-71a0-b746-afb9c00ab91c', 'keep', NULL);
INSERT INTO public.trial_entries OVERRIDING SYSTEM VALUE VALUES ('2ebd6a23-5012-4019-a6ee-0ebfdd022efc', '74388571-05f1-4a1d-b5fb-3bf46195c90e', 1, '8aff45d8-6df1-41f0-ba5c-cfedb5da4ce8', 4, '', '{}', '2027-01-06 08:08:45.966+00');
INSERT INTO public.trials OVERRIDING SYSTEM VALUE VALUES ('cc8ff41d-e835-41ec-8bea-a9d34b3ac8dd', 1, '0f548f50-7bfb-47b9-862c-c249de3fbb56', 'stroller', 'Which stroller suits our days?', '[{"id": "8aff45d8-6df1-41f0-ba5c-cfedb5da4ce8", "label": "Fits the car", "mustHave": true}, {"id": "946a8397-8440-4459-964b-0ca8a27cb221", "label": "Folds with one hand", "mustHave": false}, {"id": "1d3a6424-0a1a-4094-b945-fca046edb521", "label": "Our child sleeps in it", "mustHave": false}, {"id": "ad29c491-6139-46b4-987b-b9bb92904206", "label": "Kerbs and stairs", "mustHave": false}, {"id": "33171cf3-8d0a-41e4-97e2-b13889dbd485", "label": "Handle suits everyone who pushes", "mustHave": false}, {"id": "a4f81598-c59c-4abc-b5b2-001e7128ca3c", "label": "Basket takes the shopping", "mustHave": false}]', 'keep', '2027-01-06 08:08:45.966+00');
INSERT INTO public.users VALUES ('270bdda8-5e7d-4c03-a4c6-719ca10cd25c', NULL, 'parent bc0347ad', 'Parent bc0347ad', NULL, '', NULL, true, '2027-01-06 07:08:46.075+00', NULL);
INSERT INTO public.users VALUES ('18cde663-bab1-4204-b8b2-0d49e4e0e54b', NULL, 'sample provider', 'Sample provider', NULL, '', NULL, true, '2027-01-06 08:08:45.966+00', NULL);
INSERT INTO public.users VALUES ('0f548f50-7bfb-47b9-862c-c249de3fbb56', NULL, 'sample family', 'Sample family', NULL, '', NULL, true, '2027-01-06 08:08:45.966+00', NULL);
INSERT INTO public.verdicts VALUES ('sample', 'one', '0f548f50-7bfb-47b9-862c-c249de3fbb56', true, '0-6m', '2027-01-06 08:08:45.966+00');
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
CREATE INDEX items_on_offer ON public.items USING btree ("storeId", category) INCLUDE (id, "ageBand", "oldestAgeBand", tags, "pricePerDayCents", "pricePerWeekCents", "pricePerMonthCents", "minDays", "turnaroundDays", "expiresOn", "dueBackOn", "deliveryOffered", "salePriceCents", "searchText") WHERE (status = 'active'::text);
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

