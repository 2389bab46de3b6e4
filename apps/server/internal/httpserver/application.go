package httpserver

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/account"
	"rambla/internal/alert"
	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/classified"
	"rambla/internal/database"
	"rambla/internal/event"
	"rambla/internal/geocoding"
	"rambla/internal/guide"
	"rambla/internal/home"
	"rambla/internal/jobs"
	"rambla/internal/legal"
	"rambla/internal/listing"
	"rambla/internal/mail"
	"rambla/internal/moderation"
	"rambla/internal/news"
	"rambla/internal/notification"
	"rambla/internal/photo"
	"rambla/internal/post"
	"rambla/internal/provider"
	"rambla/internal/publicpage"
	"rambla/internal/question"
	"rambla/internal/ratelimit"
	"rambla/internal/realtime"
	"rambla/internal/saved"
	"rambla/internal/search"
	"rambla/internal/textsearch"
)

const (
	dispatchInterval    = 250 * time.Millisecond
	searchIndexInterval = 3 * time.Second
)

// The aliases give the embedded fields of apiHandlers distinct names.
type (
	alertHandler        = alert.Handler
	notificationHandler = notification.Handler
	moderationHandler   = moderation.Handler
	authHandler         = auth.Handler
	accountHandler      = account.Handler
	legalHandler        = legal.Handler
	eventHandler        = event.Handler
	geocodingHandler    = geocoding.Handler
	guideHandler        = guide.Handler
	homeHandler         = home.Handler
	newsHandler         = news.Handler
	listingHandler      = listing.Handler
	photoHandler        = photo.Handler
	providerHandler     = provider.Handler
	questionHandler     = question.Handler
	savedHandler        = saved.Handler
	searchHandler       = search.Handler
	classifiedHandler   = classified.Handler
)

// apiHandlers implements api.StrictServerInterface through the features' handlers.
type apiHandlers struct {
	*authHandler
	*accountHandler
	*legalHandler
	*eventHandler
	*geocodingHandler
	*guideHandler
	*homeHandler
	*newsHandler
	*listingHandler
	*photoHandler
	*providerHandler
	*questionHandler
	*savedHandler
	*alertHandler
	*notificationHandler
	*searchHandler
	*classifiedHandler
	*moderationHandler
}

type application struct {
	handler http.Handler
	// workers run until their context is cancelled, and then return nil.
	workers       []func(ctx context.Context) error
	scheduledJobs []jobs.Job
	countSockets  func() int
}

// assembleApplication is the one function that knows every feature.
func assembleApplication(pool *pgxpool.Pool, limiter *ratelimit.Limiter, options Options) (application, error) {
	sessions := auth.NewSessions(pool, options.Config.JWTSecret)
	codes := &auth.Codes{Pool: pool, Limiter: limiter, Secret: []byte(options.Config.JWTSecret), IsMailConfigured: options.MailSender != nil}
	mailWorker := &mail.Worker{Pool: pool, Sender: options.MailSender, Logger: options.Logger}
	updateSearchIndex := func(ctx context.Context) error {
		return errors.Join(textsearch.UpdateVocabulary(ctx, pool), textsearch.FlushPendingEntries(ctx, pool))
	}
	photos, err := photo.NewStore(pool, options.Config.PhotoDirectory)
	if err != nil {
		return application{}, err
	}
	posts := post.Registry{
		api.PostTypeQuestion:   question.ContentType{},
		api.PostTypeAnswer:     question.AnswerContentType{},
		api.PostTypeListing:    listing.ContentType{},
		api.PostTypeEvent:      event.ContentType{},
		api.PostTypeClassified: classified.ContentType{},
		api.PostTypeProvider:   provider.ContentType{},
		api.PostTypeReview:     provider.ReviewContentType{},
		api.PostTypeNews:       news.ContentType{},
		api.PostTypeGuide:      guide.ContentType{},
	}
	// Each feature has its own ReadPipeline, so that its slowest list delays no other feature.
	events := &event.Handler{Pool: pool, Reads: database.NewReadPipeline(pool), Posts: posts}
	questions := &question.Handler{Pool: pool, Reads: database.NewReadPipeline(pool), Posts: posts}
	notifications := &notification.Handler{Pool: pool, Posts: posts}
	digests := &notification.DigestSender{Pool: pool, Posts: posts, PublicURL: options.Config.PublicURL}
	dispatcher := &notification.Dispatcher{Pool: pool, Finders: notification.BuildRecipientFinders(), BatchSize: 200}
	alertDispatcher := &notification.Dispatcher{Pool: pool, BatchSize: 1, Finders: map[api.NotificationKind]notification.RecipientFinder{
		api.NotificationKindListingMatched: alert.FindSubscribers,
	}}
	eventLoaders := question.BuildEventLoaders()
	eventLoaders[notification.CountEventType] = notification.LoadCountMessage
	hub := realtime.NewHub(realtime.Options{
		Pool: pool, Sessions: sessions, Logger: options.Logger,
		Loaders: eventLoaders, HeartbeatInterval: realtime.DefaultHeartbeatInterval,
	})

	handlers := apiHandlers{
		authHandler: &auth.Handler{
			Pool: pool, Sessions: sessions, Codes: codes, Limiter: limiter,
			GoogleVerifier: options.GoogleVerifier, PasswordHashCost: options.PasswordHashCost,
		},
		accountHandler: &account.Handler{
			Pool: pool, Posts: posts, Photos: photos, Logger: options.Logger,
			Exporters: map[string]account.Exporter{
				"saved": saved.ExportRecords, "reports": moderation.ExportReports, "blocks": moderation.ExportBlocks,
				"alerts": alert.ExportRecords, "notificationSettings": notification.ExportSettings,
			},
		},
		legalHandler:        &legal.Handler{Operator: api.Operator{Name: options.Config.OperatorName, ContactEmail: options.Config.ContactEmail}},
		eventHandler:        events,
		geocodingHandler:    &geocoding.Handler{Pool: pool},
		guideHandler:        &guide.Handler{Pool: pool, Posts: posts},
		homeHandler:         &home.Handler{Reads: database.NewReadPipeline(pool)},
		newsHandler:         &news.Handler{Pool: pool, Reads: database.NewReadPipeline(pool), Posts: posts},
		listingHandler:      &listing.Handler{Pool: pool, Reads: database.NewReadPipeline(pool, database.NoSort), Posts: posts},
		photoHandler:        &photo.Handler{Store: photos, Logger: options.Logger},
		providerHandler:     &provider.Handler{Pool: pool, Reads: database.NewReadPipeline(pool), Posts: posts},
		questionHandler:     questions,
		moderationHandler:   &moderation.Handler{Pool: pool, Posts: posts},
		alertHandler:        &alert.Handler{Pool: pool},
		notificationHandler: notifications,
		savedHandler:        &saved.Handler{Pool: pool, Posts: posts},
		searchHandler:       &search.Handler{Pool: pool, Posts: posts},
		classifiedHandler:   &classified.Handler{Pool: pool, Reads: database.NewReadPipeline(pool), Posts: posts},
	}

	mux := http.NewServeMux()
	mountHealthRoutes(mux, pool)
	mux.Handle("GET "+apiPrefix+"/ws", hub)
	if err := mountAPI(mux, handlers, sessions, limiter, options); err != nil {
		return application{}, err
	}
	err = publicpage.Mount(mux, publicpage.Options{
		Config: options.Config, API: handlers, Accounts: handlers.accountHandler,
		Codes: codes, Limiter: limiter, Pool: pool, Logger: options.Logger,
	})
	if err != nil {
		return application{}, err
	}

	return application{
		handler:      mux,
		countSockets: hub.CountSockets,
		workers: []func(context.Context) error{
			hub.Run, mailWorker.Run,
			jobs.NewPoller(options.Logger, "search_index", searchIndexInterval, updateSearchIndex),
			jobs.NewPoller(options.Logger, "notifications", dispatchInterval, dispatcher.DispatchEvents),
			jobs.NewPoller(options.Logger, "alerts", dispatchInterval, alertDispatcher.DispatchEvents),
		},
		scheduledJobs: []jobs.Job{
			{Name: "close_inactive_questions", Schedule: "40 * * * *", Run: questions.CloseInactive},
			{Name: "delete_expired_sessions", Schedule: "10 6 * * *", Run: sessions.DeleteExpired},
			{Name: "enqueue_digests", Schedule: "*/5 * * * *", Run: digests.EnqueueDigests},
			{Name: "delete_expired_notifications", Schedule: "30 6 * * *", Run: notifications.DeleteExpired},
			{Name: "delete_expired_mail", Schedule: "40 * * * *", Run: mailWorker.DeleteExpired},
			{Name: "delete_orphan_photos", Schedule: "20 * * * *", Run: photos.DeleteOrphans},
			{Name: "archive_ended_events", Schedule: "*/10 * * * *", Run: events.ArchiveEnded},
		},
	}, nil
}
