CREATE TABLE "institutions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"city" text NOT NULL,
	"state" text DEFAULT 'waiting' NOT NULL,
	"requested_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mailed_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"display_name" text NOT NULL,
	"avatar_key" text,
	"email_verified" boolean DEFAULT false NOT NULL,
	"role" text DEFAULT 'listener' NOT NULL,
	"institution_id" uuid,
	"language" text DEFAULT 'en' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "crash_counts" (
	"day" date DEFAULT now() NOT NULL,
	"app_version" text NOT NULL,
	"platform" text NOT NULL,
	"error_name" text NOT NULL,
	"frames" text[] NOT NULL,
	"count" bigint DEFAULT 1 NOT NULL,
	CONSTRAINT "crash_counts_pk" PRIMARY KEY("day","app_version","platform","error_name","frames")
);
--> statement-breakpoint
CREATE TABLE "listening_counts" (
	"experience_id" uuid NOT NULL,
	"counter" text NOT NULL,
	"count" bigint NOT NULL,
	CONSTRAINT "listening_counts_experience_id_counter_pk" PRIMARY KEY("experience_id","counter")
);
--> statement-breakpoint
CREATE TABLE "drafts" (
	"experience_id" uuid PRIMARY KEY NOT NULL,
	"fields" jsonb NOT NULL,
	"stops" jsonb NOT NULL,
	"stop_count" integer NOT NULL,
	"content_hash" text NOT NULL,
	"revision" integer NOT NULL,
	"write_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_experiences" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "experiences" (
	"id" uuid PRIMARY KEY NOT NULL,
	"serial_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "experiences_serial_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"owner_id" uuid,
	"institution_id" uuid,
	"type" text NOT NULL,
	"title" text DEFAULT '' NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"cover_key" text DEFAULT '' NOT NULL,
	"city" text DEFAULT '' NOT NULL,
	"venue" text DEFAULT '' NOT NULL,
	"start_lat" double precision,
	"start_lng" double precision,
	"distance_m" bigint DEFAULT 0 NOT NULL,
	"duration_min" integer DEFAULT 0 NOT NULL,
	"stop_count" integer DEFAULT 0 NOT NULL,
	"official" boolean GENERATED ALWAYS AS (institution_id is not null) STORED NOT NULL,
	"exclusive" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"content_hash" text,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"owner_status" text DEFAULT 'draft' NOT NULL,
	"hidden_reason" text,
	"rating_avg" double precision DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"rating_histogram" integer[] DEFAULT '{0,0,0,0,0}' NOT NULL,
	"rating_rank" double precision GENERATED ALWAYS AS (-(rating_avg * rating_count + 17.5) / (rating_count + 5)) STORED NOT NULL,
	"start_vector" "cube" GENERATED ALWAYS AS (case when start_lat is null then cube(array[0, 0, 10]::float8[]) else cube(array[
  cosd(start_lat) * cosd(start_lng), cosd(start_lat) * sind(start_lng), sind(start_lat)]) end) STORED NOT NULL,
	"words" "tsvector" DEFAULT '' NOT NULL,
	"venue_words" "tsvector" DEFAULT '' NOT NULL,
	CONSTRAINT "experiences_serialNumber_unique" UNIQUE("serial_number")
);
--> statement-breakpoint
CREATE TABLE "published_versions" (
	"experience_id" uuid PRIMARY KEY NOT NULL,
	"stops" jsonb NOT NULL,
	"stop_ids" text[] NOT NULL,
	"files" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"user_id" uuid NOT NULL,
	"experience_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "favourites_user_id_experience_id_pk" PRIMARY KEY("user_id","experience_id")
);
--> statement-breakpoint
CREATE TABLE "progress" (
	"user_id" uuid NOT NULL,
	"experience_id" uuid NOT NULL,
	"progress" jsonb NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "progress_user_id_experience_id_pk" PRIMARY KEY("user_id","experience_id")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"key" text PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"kind" text NOT NULL,
	"bytes" integer NOT NULL,
	"thumbnail_bytes" integer DEFAULT 0 NOT NULL,
	"audio_sec" integer,
	"released_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media_uses" (
	"holder_id" uuid NOT NULL,
	"holder_kind" text NOT NULL,
	"media_key" text NOT NULL,
	CONSTRAINT "media_uses_holder_id_holder_kind_media_key_pk" PRIMARY KEY("holder_id","holder_kind","media_key")
);
--> statement-breakpoint
CREATE TABLE "cities" (
	"id" integer PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"area" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "city_names" (
	"folded_name" text COLLATE "C" NOT NULL,
	"city_id" integer NOT NULL,
	"weight" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "moderation_log" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "moderation_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"report_id" uuid NOT NULL,
	"action" text NOT NULL,
	"actor_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"experience_id" uuid NOT NULL,
	"author_id" uuid,
	"reporter_id" uuid,
	"reason" text NOT NULL,
	"note" text NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"snapshot_title" text NOT NULL,
	"snapshot_text" text NOT NULL,
	"snapshot_stars" smallint,
	"snapshot_cover_key" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"experience_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"stars" smallint NOT NULL,
	"text" text NOT NULL,
	"hidden_reason" text,
	"is_deleted" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"edited_at" timestamp (3) with time zone,
	CONSTRAINT "reviews_author_unique" UNIQUE("experience_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "map_cells" (
	"level" integer NOT NULL,
	"cell_x" integer NOT NULL,
	"cell_y" integer NOT NULL,
	"start_count" integer NOT NULL,
	"lat_sum" double precision NOT NULL,
	"lng_sum" double precision NOT NULL,
	"serial_number_sum" bigint NOT NULL,
	CONSTRAINT "map_cells_level_cell_x_cell_y_pk" PRIMARY KEY("level","cell_x","cell_y")
);
--> statement-breakpoint
CREATE TABLE "search_words" (
	"word" text COLLATE "C" PRIMARY KEY NOT NULL,
	"experience_count" integer NOT NULL,
	"variants" text[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "institutions" ADD CONSTRAINT "institutions_requested_by_users_id_fk" FOREIGN KEY ("requested_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mailed_codes" ADD CONSTRAINT "mailed_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listening_counts" ADD CONSTRAINT "listening_counts_experience_id_experiences_id_fk" FOREIGN KEY ("experience_id") REFERENCES "public"."experiences"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drafts" ADD CONSTRAINT "drafts_experience_id_experiences_id_fk" FOREIGN KEY ("experience_id") REFERENCES "public"."experiences"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "experiences" ADD CONSTRAINT "experiences_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "experiences" ADD CONSTRAINT "experiences_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "published_versions" ADD CONSTRAINT "published_versions_experience_id_experiences_id_fk" FOREIGN KEY ("experience_id") REFERENCES "public"."experiences"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "progress" ADD CONSTRAINT "progress_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_uses" ADD CONSTRAINT "media_uses_media_key_media_key_fk" FOREIGN KEY ("media_key") REFERENCES "public"."media"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_experience_id_experiences_id_fk" FOREIGN KEY ("experience_id") REFERENCES "public"."experiences"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_experience_id_experiences_id_fk" FOREIGN KEY ("experience_id") REFERENCES "public"."experiences"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "institutions_requested_by_index" ON "institutions" USING btree ("requested_by");--> statement-breakpoint
CREATE INDEX "institutions_created_at_index" ON "institutions" USING btree ("created_at") WHERE state = 'waiting';--> statement-breakpoint
CREATE UNIQUE INDEX "institutions_active_request_index" ON "institutions" USING btree ("requested_by") WHERE state <> 'declined';--> statement-breakpoint
CREATE INDEX "mailed_codes_user_id_index" ON "mailed_codes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_avatar_key_index" ON "users" USING btree ("avatar_key") WHERE avatar_key IS NOT NULL;--> statement-breakpoint
CREATE INDEX "users_institution_id_index" ON "users" USING btree ("institution_id") WHERE institution_id IS NOT NULL;--> statement-breakpoint
CREATE INDEX "experiences_owner_index" ON "experiences" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "experiences_rating_index" ON "experiences" USING btree ("rating_rank","id","type","language","official","duration_min","rating_avg") WHERE status = 'published';--> statement-breakpoint
CREATE INDEX "experiences_nearest_index" ON "experiences" USING gist ("start_vector","type","language","official","duration_min","rating_avg") WHERE status = 'published';--> statement-breakpoint
CREATE INDEX "experiences_start_point_index" ON "experiences" USING gist (point(start_lng, start_lat)) WHERE status = 'published';--> statement-breakpoint
CREATE INDEX "experiences_words_index" ON "experiences" USING gin ("words") WITH (fastupdate=false) WHERE status = 'published';--> statement-breakpoint
CREATE INDEX "experiences_venue_words_index" ON "experiences" USING gin ("venue_words") WITH (fastupdate=false) WHERE status = 'published';--> statement-breakpoint
CREATE INDEX "media_owner_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "media_uses_key_index" ON "media_uses" USING btree ("media_key");--> statement-breakpoint
CREATE INDEX "city_names_index" ON "city_names" USING btree ("folded_name","weight","city_id");--> statement-breakpoint
CREATE INDEX "moderation_log_report_id_index" ON "moderation_log" USING btree ("report_id");--> statement-breakpoint
CREATE INDEX "moderation_log_actor_id_index" ON "moderation_log" USING btree ("actor_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_open_index" ON "reports" USING btree ("reporter_id","target_type","target_id") WHERE state = 'open';--> statement-breakpoint
CREATE INDEX "reports_queue_index" ON "reports" USING btree ("state","created_at","id");--> statement-breakpoint
CREATE INDEX "reports_target_index" ON "reports" USING btree ("target_id","state","created_at","id");--> statement-breakpoint
CREATE INDEX "reports_experience_id_index" ON "reports" USING btree ("experience_id");--> statement-breakpoint
CREATE INDEX "reports_author_id_index" ON "reports" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_snapshot_cover_key_index" ON "reports" USING btree ("snapshot_cover_key");--> statement-breakpoint
CREATE INDEX "reviews_user_id_index" ON "reviews" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "reviews_visible_index" ON "reviews" USING btree ("experience_id","created_at","id") WHERE hidden_reason IS NULL AND NOT is_deleted;--> statement-breakpoint
CREATE INDEX "search_words_variants_index" ON "search_words" USING gin ("variants") WITH (fastupdate=false);