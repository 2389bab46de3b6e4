package contract_test

// expectedStatuses has one row per operationId. It is written out, and not derived from x-access,
// so that a wrong x-access fails a test.
//
// Columns: visitor, author, otherMember, bannedAuthor, moderator.
var expectedStatuses = map[string][roleCount]int{
	// Accounts.
	"signUp":                   {201, 201, 201, 201, 201},
	"signIn":                   {200, 200, 200, 200, 200},
	"signInWithGoogle":         {200, 200, 200, 200, 200},
	"confirmPasswordReset":     {200, 200, 200, 200, 200},
	"requestPasswordReset":     {204, 204, 204, 204, 204},
	"signOut":                  {401, 204, 204, 204, 204},
	"changePassword":           {401, 204, 204, 204, 204},
	"requestEmailConfirmation": {401, 204, 204, 204, 204},
	"deleteMe":                 {401, 204, 204, 204, 204},
	"confirmEmail":             {401, 200, 200, 200, 200},
	"getMe":                    {401, 200, 200, 200, 200},
	"updateMe":                 {401, 200, 200, 200, 200},
	"exportMyData":             {401, 200, 200, 200, 200},

	// Questions and answers.
	"listQuestions":       {200, 200, 200, 200, 200},
	"getQuestion":         {200, 200, 200, 200, 200},
	"listAnswers":         {200, 200, 200, 200, 200},
	"getAnswer":           {200, 200, 200, 200, 200},
	"createQuestion":      {401, 201, 201, 403, 201},
	"createAnswer":        {401, 201, 201, 403, 201},
	"updateQuestion":      {401, 200, 403, 403, 403},
	"updateAnswer":        {401, 200, 403, 403, 403},
	"acceptAnswer":        {401, 200, 403, 403, 403},
	"clearAcceptedAnswer": {401, 204, 403, 403, 403},
	"deleteQuestion":      {401, 204, 403, 204, 403},
	"deleteAnswer":        {401, 204, 403, 204, 403},
	"addUpvote":           {401, 403, 200, 403, 200},
	"removeUpvote":        {401, 204, 204, 403, 204},
	"getAnswerCounts":     {401, 200, 200, 200, 200},

	// Providers and reviews.
	"listProviders":  {200, 200, 200, 200, 200},
	"getProviderMap": {200, 200, 200, 200, 200},
	"getProvider":    {200, 200, 200, 200, 200},
	"listReviews":    {200, 200, 200, 200, 200},
	"createProvider": {401, 201, 201, 403, 201},
	"createReview":   {401, 403, 201, 403, 201},
	"updateProvider": {401, 200, 403, 403, 403},
	"updateReview":   {401, 200, 403, 403, 403},
	"deleteProvider": {401, 204, 403, 204, 403},
	"deleteReview":   {401, 204, 403, 204, 403},

	// Listings.
	"listListings":      {200, 200, 200, 200, 200},
	"countListings":     {200, 200, 200, 200, 200},
	"getListingMarkers": {200, 200, 200, 200, 200},
	"getListing":        {200, 200, 200, 200, 200},
	"createListing":     {401, 201, 201, 403, 201},
	"updateListing":     {401, 200, 403, 403, 403},
	"deleteListing":     {401, 204, 403, 204, 403},

	// Classifieds.
	"listClassifieds":  {200, 200, 200, 200, 200},
	"getClassified":    {200, 200, 200, 200, 200},
	"createClassified": {401, 201, 201, 403, 201},
	"updateClassified": {401, 200, 403, 403, 403},
	"deleteClassified": {401, 204, 403, 204, 403},

	// Events.
	"listEvents":       {200, 200, 200, 200, 200},
	"getEventMap":      {200, 200, 200, 200, 200},
	"getEvent":         {200, 200, 200, 200, 200},
	"createEvent":      {401, 201, 201, 403, 201},
	"updateEvent":      {401, 200, 403, 403, 403},
	"deleteEvent":      {401, 204, 403, 204, 403},
	"addAttendance":    {401, 204, 204, 403, 204},
	"removeAttendance": {401, 204, 204, 204, 204},

	// News and guides.
	"listNews":                {200, 200, 200, 200, 200},
	"getNewsItem":             {200, 200, 200, 200, 200},
	"listGuides":              {200, 200, 200, 200, 200},
	"getGuide":                {200, 200, 200, 200, 200},
	"createNewsItem":          {401, 403, 403, 403, 201},
	"createGuide":             {401, 403, 403, 403, 201},
	"updateNewsItem":          {401, 403, 403, 403, 200},
	"updateGuide":             {401, 403, 403, 403, 200},
	"deleteNewsItem":          {401, 403, 403, 403, 204},
	"deleteGuide":             {401, 403, 403, 403, 204},
	"markGuideReviewed":       {401, 403, 403, 403, 204},
	"getChecklistProgress":    {401, 200, 200, 200, 200},
	"updateChecklistProgress": {401, 200, 200, 200, 200},

	// Photos. The requested photo is not attached to a post.
	"uploadPhoto": {401, 201, 201, 403, 201},
	"getPhoto":    {404, 200, 404, 200, 404},

	// Moderation. The blocked member is the author.
	"createReport":          {401, 403, 201, 403, 201},
	"listModerationQueue":   {401, 403, 403, 403, 200},
	"listHiddenPosts":       {401, 403, 403, 403, 200},
	"listBannedMembers":     {401, 403, 403, 403, 200},
	"listModerationLog":     {401, 403, 403, 403, 200},
	"applyModerationAction": {401, 403, 403, 403, 200},
	"listBlockedMembers":    {401, 200, 200, 200, 200},
	"blockMember":           {401, 400, 204, 400, 204},
	"unblockMember":         {401, 204, 204, 204, 204},

	// The caller's own lists. An ID from another member's list matches nothing.
	"listMyPosts":                {401, 200, 200, 200, 200},
	"listSavedPosts":             {401, 200, 200, 200, 200},
	"listSavedIds":               {401, 200, 200, 200, 200},
	"savePost":                   {401, 204, 204, 204, 204},
	"unsavePost":                 {401, 204, 204, 204, 204},
	"listAlerts":                 {401, 200, 200, 200, 200},
	"createAlert":                {401, 201, 201, 201, 201},
	"deleteAlert":                {401, 204, 204, 204, 204},
	"listNotifications":          {401, 200, 200, 200, 200},
	"countNotifications":         {401, 200, 200, 200, 200},
	"markAllNotificationsRead":   {401, 200, 200, 200, 200},
	"markNotificationRead":       {401, 200, 200, 200, 200},
	"getNotificationSettings":    {401, 200, 200, 200, 200},
	"updateNotificationSettings": {401, 200, 200, 200, 200},

	// Without a handshake. TestEveryRoleReceivesLiveEventsWithoutEmailOrPhone opens the socket.
	"openSocket": {426, 426, 426, 426, 426},

	// Other public reads.
	"getHome":        {200, 200, 200, 200, 200},
	"searchPosts":    {200, 200, 200, 200, 200},
	"geocodeAddress": {200, 200, 200, 200, 200},
	"getOperator":    {200, 200, 200, 200, 200},
}
