CREATE TYPE "public"."post_state" AS ENUM('visible', 'pending', 'hidden');--> statement-breakpoint
CREATE TYPE "public"."provider" AS ENUM('apple', 'google');--> statement-breakpoint
CREATE TYPE "public"."reaction_kind" AS ENUM('fire', 'strong', 'respect');--> statement-breakpoint
CREATE TABLE "attempt_counts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"member_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "blocks_member_id_blocked_id_pk" PRIMARY KEY("member_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"nickname" text NOT NULL,
	"nickname_key" text NOT NULL,
	"email" text,
	"password_hash" text,
	"provider" "provider",
	"subject" text,
	"moderator" boolean DEFAULT false NOT NULL,
	"suspended" boolean DEFAULT false NOT NULL,
	"respect" integer DEFAULT 0 NOT NULL,
	"respect_date" date DEFAULT '1970-01-01' NOT NULL,
	"respect_that_day" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "members_nickname_key_unique" UNIQUE("nickname_key"),
	CONSTRAINT "members_email_unique" UNIQUE("email"),
	CONSTRAINT "members_provider_subject_unique" UNIQUE("provider","subject"),
	CONSTRAINT "members_one_way_in" CHECK ((("members"."email", "members"."password_hash") is not null) <> (("members"."provider", "members"."subject") is not null))
);
--> statement-breakpoint
CREATE TABLE "platform_attempts" (
	"nonce" text PRIMARY KEY NOT NULL,
	"provider" "provider" NOT NULL,
	"code_verifier" text NOT NULL,
	"return_url" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "posts_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"author_id" uuid NOT NULL,
	"date" date NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"level" integer NOT NULL,
	"text" text NOT NULL,
	"stats" json,
	"items" json NOT NULL,
	"state" "post_state" DEFAULT 'visible' NOT NULL,
	"fire" integer DEFAULT 0 NOT NULL,
	"strong" integer DEFAULT 0 NOT NULL,
	"respect" integer DEFAULT 0 NOT NULL,
	"open_reports" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "posts_author_id_date_unique" UNIQUE("author_id","date"),
	CONSTRAINT "posts_counts" CHECK (least("posts"."fire", "posts"."strong", "posts"."respect") >= 0)
);
--> statement-breakpoint
CREATE TABLE "reactions" (
	"member_id" uuid NOT NULL,
	"post_id" bigint NOT NULL,
	"kind" "reaction_kind" NOT NULL,
	"active" boolean NOT NULL,
	CONSTRAINT "reactions_member_id_post_id_kind_pk" PRIMARY KEY("member_id","post_id","kind")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"member_id" uuid NOT NULL,
	"post_id" bigint NOT NULL,
	CONSTRAINT "reports_member_id_post_id_pk" PRIMARY KEY("member_id","post_id")
);
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_members_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_members_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "posts_feed" ON "posts" USING btree ("id") WHERE "posts"."state" = 'visible';--> statement-breakpoint
CREATE INDEX "posts_queue" ON "posts" USING btree ("open_reports" DESC NULLS FIRST,"id") WHERE "posts"."open_reports" > 0;--> statement-breakpoint
CREATE INDEX "reactions_post_id_member_id_index" ON "reactions" USING btree ("post_id","member_id");--> statement-breakpoint
CREATE INDEX "reports_post_id_member_id_index" ON "reports" USING btree ("post_id","member_id");--> statement-breakpoint
CREATE INDEX "sessions_member_id_index" ON "sessions" USING btree ("member_id");